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
  licenses: '開放原始碼授權',
  about: {
    title: '關於與資料來源',
    appName: '島航 Daohang',
    version: '版本 {{version}}',
    tdx: {
      title: 'TDX 運輸資料流通服務',
      body: '資料介接「交通部 TDX 平臺」，依政府資料開放授權條款使用。',
    },
    otherSources: {
      title: '其他來源',
      body: '車廂擁擠度來自臺北捷運公司，測速照相地點來自內政部警政署。',
    },
    lag: {
      title: '資料可能延遲',
      body: '請以各營運單位的官方公告為準。',
    },
    tickets: {
      title: '本 App 不販售車票',
      body: '訂票會開啟營運單位自己的 App 或商店頁面。',
    },
  },
  privacy: {
    title: '隱私權',
    accounts: {
      title: '沒有帳號，也不追蹤',
      body: '島航不需要登入，也沒有使用分析工具或廣告聯播網。',
    },
    history: {
      title: '行程紀錄只在這支手機',
      body: '行程紀錄不會上傳。你可以隨時逐筆或全部刪除。',
    },
    location: {
      title: '位置',
      body: '查詢附近站點、搜尋或規劃路線時，位置會傳到島航伺服器，用完即丟，不會儲存或寫入紀錄。',
    },
    maps: {
      title: '地圖與路況影像',
      body: '地圖由 Google 提供，路況影像直接來自公路主管機關；他們會看到你的 IP 位址與瀏覽的內容。',
    },
    payments: {
      title: '付款',
      body: '訂閱由應用程式商店處理，島航不會取得你的付款資料。',
    },
  },
};
