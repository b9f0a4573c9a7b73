import { formatClockTime, formatIsoDate, getCalendarDaysBetween, isDataStale } from './time';

test('the tests run outside Taipei time', () => {
  expect(new Date('2027-03-01T08:10:00+08:00').getHours()).toBe(16);
});

test('a clock time is in Taipei time', () => {
  expect(formatClockTime('2027-03-01T08:10:00+08:00')).toBe('08:10');
});

test('a date is the date in Taipei', () => {
  expect(formatIsoDate('2027-02-28T16:30:00Z')).toBe('2027-03-01');
});

test('a calendar day ends at midnight in Taipei', () => {
  expect(getCalendarDaysBetween('2027-03-01T23:59:00+08:00', '2027-03-02T00:01:00+08:00')).toBe(1);
});

test.each([
  [120_000, false],
  [120_001, true],
])('data aged %d ms has isDataStale=%s', (ageMs, expected) => {
  expect(isDataStale(0, ageMs)).toBe(expected);
});
