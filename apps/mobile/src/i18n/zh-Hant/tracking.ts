export const tracking = { channels: { alerts: '行程提醒', countdown: '即時倒數' } };
