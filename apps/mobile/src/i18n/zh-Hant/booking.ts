export const booking = {
  book: '訂票',
  bookTrain: '訂購 {{trainNo}} 車次的車票',
  opening: '開啟中…',
  failed: '無法開啟訂票 App，請稍後再試。',
};
