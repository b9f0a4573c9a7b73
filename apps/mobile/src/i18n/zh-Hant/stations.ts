export const stations = {
  title: '車站列表',
};
