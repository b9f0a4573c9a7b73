export const settings = {
  title: '設定',
  appearance: '外觀',
  language: '語言',
  theme: '主題',
  textSize: '文字大小',
  themes: {
    system: '跟隨系統',
    light: '淺色',
    dark: '深色',
  },
  languages: {
    system: '跟隨系統',
    'zh-Hant': '繁體中文',
    en: 'English',
  },
  tablet: {
    noSelection: '從左側選擇項目，內容會顯示在這裡',
    keyboardHint: '外接鍵盤：⌘F 搜尋、⌘1–5 切換分頁，也可以用 Ctrl。',
  },
  credit: '資料介接「交通部 TDX 平臺」',
};
