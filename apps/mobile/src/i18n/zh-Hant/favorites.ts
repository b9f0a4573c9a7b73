export const favorites = {
  title: '常用',
  manage: '管理',
  add: '加入常用',
  remove: '移除常用',
  delete: '刪除 {{name}}',
  added: '已加入常用',
  removed: '已移除 {{name}}',
  moveUp: '上移',
  moveDown: '下移',
  reorder: '調整 {{name}} 的順序',
  reorderHint: '拖曳左側把手即可調整首頁的順序',
  noLongerServed: '已停止服務',
  unavailable: '暫無資料',
  empty: {
    title: '還沒有常用項目',
    body: '在任何車站、路線或單車站點按星號，下一班就會出現在首頁。',
  },
};
