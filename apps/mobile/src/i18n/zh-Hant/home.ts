export const home = {
  name: '島航',
  wordmark: 'DAOHANG',
  searchPlaceholder: '搜尋車站',
};
