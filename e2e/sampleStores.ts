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

export const MIXED_FAVORITES = [
  STATION_FAVORITES[0],
  { type: 'bike', refId: 'TPE03', nameZh: '捷運善導寺站', nameEn: 'MRT Shandao Temple Sta.' },
  {
    type: 'route',
    refId: 'TPE16111',
    nameZh: '307',
    nameEn: '307',
    direction: 0,
    headsign: { isLoop: false, destinationZh: '撫遠街', destinationEn: 'Fuyuan St.' },
  },
  { type: 'busStop', refId: 'BUS:TPE112', nameZh: '臺北車站', nameEn: 'Taipei Main Station' },
].map((favorite, order) => ({ ...favorite, id: `${order}`, order }));

export const LOCATION_GRANTED = { dev: { locationPermission: 'granted' } };
export const TIPS_SEEN = { tips: { seenKeys: ['scheduled', 'noStop'] } };
