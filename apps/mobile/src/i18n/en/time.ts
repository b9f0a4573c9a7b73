import type { time as source } from '../zh-Hant/time';

export const time: typeof source = {
  dateFormat: 'MMM D',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  minuteUnit: 'min',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursMinutes: '{{hours}} h {{minutes}} min',
  inMinutes_one: 'in {{count}} minute',
  inMinutes_other: 'in {{count}} minutes',
  now: 'Now',
  weekdays: {
    sun: 'Sun',
    mon: 'Mon',
    tue: 'Tue',
    wed: 'Wed',
    thu: 'Thu',
    fri: 'Fri',
    sat: 'Sat',
  },
  date: '{{weekday}}, {{date}}',
};
