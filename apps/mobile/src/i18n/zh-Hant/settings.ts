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
  credit: '資料介接「交通部 TDX 平臺」',
};
