export const STATION_FAVORITES = [
  {
    id: '1',
    refId: 'TRA:1000',
    operator: 'TRA',
    nameZh: '臺北',
    nameEn: 'Taipei',
    direction: 'counterclockwise',
  },
  { id: '2', refId: 'THSR:1010', operator: 'THSR', nameZh: '板橋', nameEn: 'Banqiao' },
  { id: '3', refId: 'TRA:7000', operator: 'TRA', nameZh: '花蓮', nameEn: 'Hualien' },
  { id: '4', refId: 'TRA:9999', operator: 'TRA', nameZh: '勝興', nameEn: 'Shengxing' },
].map((favorite, order) => ({ ...favorite, type: 'station', order }));
