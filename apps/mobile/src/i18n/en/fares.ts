import type { fares as source } from '../zh-Hant/fares';

export const fares: typeof source = {
  cabins: { standard: 'Standard', business: 'Business', nonReserved: 'Non-reserved' },
  cabinFare: '{{cabin}} {{price}}',
};
