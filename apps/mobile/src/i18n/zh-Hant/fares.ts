export const fares = {};
