export const bikes = {};
