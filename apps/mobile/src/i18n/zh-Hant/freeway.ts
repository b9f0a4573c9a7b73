export const freeway = {};
