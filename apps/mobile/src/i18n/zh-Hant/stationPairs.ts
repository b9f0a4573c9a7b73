export const stationPairs = {};
