export const search = {
  placeholder: '輸入站名',
  stations: '車站',
  recent: '最近查詢',
  nearest: '附近車站',
  noResults: {
    title: '找不到「{{query}}」',
    body: '請輸入名稱的一部分，中文或英文都可以。',
  },
};
