export const nearby = {
  title: '附近',
  map: '地圖',
  bikes: '附近單車',
  allBikes: '更多',
  showAll: '顯示全部 {{count}} 班',
  showFewer: '收合',
  nothingInRange: '500 公尺內暫無班次，以下是最近的車站。',
};
