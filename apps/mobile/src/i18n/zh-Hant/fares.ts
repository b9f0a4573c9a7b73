export const fares = {
  cabins: { standard: '標準', business: '商務', nonReserved: '自由座' },
  cabinFare: '{{cabin}} {{price}}',
};
