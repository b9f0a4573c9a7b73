export const widgets = {
  title: '主畫面小工具',
  help: {
    ios: '在主畫面加入「島航」小工具，再長按它選擇要顯示的常用站點。',
    android: '在主畫面加入「島航」小工具，它會顯示常用清單裡的第一個車站或站牌。',
  },
  noFavorites: '把車站或站牌加入常用，這裡就會顯示下一班車。',
  noDepartures: '沒有後續班次資料，點一下查看最新時刻。',
  updated: '{{date}} {{time}} 更新',
  notUpdated: '尚未更新',
  notServed: '已停止服務',
  bus: '公車',
  status: {
    scheduled: '表定',
    estimated: '預估',
    delayed: '晚 {{minutes}} 分',
  },
};
