export const status = {
  updatedAt: '更新於 {{time}}',
  offlineSince: '目前離線，顯示 {{time}} 的資料。',
  failedSince: '無法更新，顯示 {{time}} 的資料。',
  liveUnavailable: '暫無即時資料',
  live: '即時',
  scheduled: '表定',
  onTime: '準點',
  delayed: '晚 {{minutes}} 分',
  cancelled: '停駛',
  offline: {
    title: '目前離線',
    body: '連上網路後會自動載入。',
  },
  failed: {
    title: '無法載入',
    body: '連不上島航的伺服器，請稍後再試。',
  },
  notFound: {
    title: '找不到這筆資料',
    body: '它可能已經停用，或連結有誤。',
  },
  dateOutOfRange: {
    title: '還沒有這天的時刻表',
    body: '請改選較近的日期。',
  },
  crashed: {
    title: '發生錯誤',
    body: '你的常用項目和設定都還在。',
    action: '重新載入',
  },
  saveFailed: '無法儲存變更，請確認手機還有儲存空間。',
};
