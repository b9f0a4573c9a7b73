import type { booking as source } from '../zh-Hant/booking';

export const booking: typeof source = {
  book: 'Book',
  bookTrain: 'Book train {{trainNo}}',
  opening: 'Opening…',
  failed: 'Couldn’t open the booking app. Try again in a moment.',
};
