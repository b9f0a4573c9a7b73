export const home = {
  name: '島航',
  wordmark: 'DAOHANG',
  searchPlaceholder: '搜尋車站、公車、客運',
  modes: {
    trains: '火車時刻',
    metro: '捷運',
    buses: '公車客運',
    bikes: '公共單車',
    freeway: '國道',
  },
};
