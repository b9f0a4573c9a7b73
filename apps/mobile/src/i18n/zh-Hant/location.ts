export const location = {
  title: '看看附近有什麼車',
  body: '允許定位，或直接搜尋站名。',
  allow: '允許定位',
  openSettings: '前往系統設定',
  searchInstead: '改用搜尋',
  noFix: {
    title: '找不到你的位置',
    body: '請確認手機已開啟定位服務，或直接搜尋站名。',
  },
};
