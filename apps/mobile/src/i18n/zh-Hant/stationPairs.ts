export const stationPairs = {
  title: '站到站查詢',
  origin: '出發車站',
  destination: '抵達車站',
  date: '日期',
  directOnly: '只看直達',
  overtaken: '後車先到',
  approximateTimes: '約略時間',
  fareNote: '票價為全票單程，實際金額以業者為準。',
  start: {
    title: '查一整天的班次',
    body: '選兩個台鐵、高鐵或捷運車站，列出直達與轉乘的班次和票價。',
  },
  empty: {
    title: '沒有班次',
    body: '這天沒有鐵路或捷運連接這兩站，可以用「規劃」找公車與客運。',
    noDirect: '這兩站之間需要轉乘，請取消「只看直達」。',
  },
};
