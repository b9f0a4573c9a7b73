import { toTime } from '../../../test/builders';
import { buildEstimate } from '../../../test/busBuilders';
import { getTranslator } from '../settings/getTranslator';
import { formatBusDetail, formatBusStatus, getBusStatus } from './busStatus';

const NOW_MS = Date.parse(toTime('08:00'));

const formatStatus = (fields, nowMs = NOW_MS) =>
  formatBusStatus(getTranslator(), getBusStatus(buildEstimate(fields), nowMs), nowMs);
const formatDetail = (fields) =>
  formatBusDetail(getTranslator(), getBusStatus(buildEstimate(fields), NOW_MS), NOW_MS);

test.each([
  ['noService', 'No service today'],
  ['lastGone', 'Last bus gone'],
  ['noStop', 'Traffic: no stop'],
  ['notDeparted', 'Not departed'],
])('%s takes precedence over an estimate', (stopStatus, expected) => {
  expect(formatStatus({ stopStatus, etaSec: 30 })).toBe(expected);
});

test.each([
  [0, 'Arriving'],
  [59, 'Arriving'],
  [60, '1 min'],
  [179, '2 min'],
  [4500, '75 min'],
])('an estimate of %d s reads %s', (etaSec, expected) => {
  expect(formatStatus({ etaSec })).toBe(expected);
});

test.each([
  [120, 'Arriving'],
  [121, 'No estimate'],
])('an arrival %d s in the past reads %s', (elapsedSec, expected) => {
  expect(formatStatus({ etaSec: 0 }, NOW_MS + elapsedSec * 1000)).toBe(expected);
});

test('a stop without an estimate shows its scheduled time', () => {
  expect(formatStatus({ scheduledTime: toTime('08:22') })).toBe('08:22');
});

test('a scheduled time past midnight of its service date is dated', () => {
  const fields = { scheduledTime: toTime('00:20'), isPastMidnight: true };

  expect(formatStatus(fields, Date.parse(toTime('00:05')))).toBe('3/8 00:20');
});

test('a derived time is labelled as estimated', () => {
  expect(formatDetail({ scheduledTime: toTime('08:22'), isDerived: true })).toBe('Estimated');
});

test('a bus that has not departed shows its time beside the status', () => {
  expect(formatDetail({ stopStatus: 'notDeparted', scheduledTime: toTime('08:22') })).toBe('08:22');
});

test('a headway route says how often it runs', () => {
  const headway = { minHeadwayMin: 10, maxHeadwayMin: 15 };

  expect(formatDetail({ stopStatus: 'notDeparted', headway })).toBe('every 10–15 min');
});

test('a status from a newer server falls back to the estimate', () => {
  expect(formatStatus({ stopStatus: 'diverted', etaSec: 300 })).toBe('5 min');
});
