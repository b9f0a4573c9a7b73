import { buildSegment } from '../../../test/freewayBuilders';
import { estimateTravelTime, getCongestion } from './traffic';

const UNMEASURED = buildSegment({ speedKmh: null, travelTimeSec: null });

test.each([
  [80, 'clear'],
  [79, 'slow'],
  [40, 'slow'],
  [39, 'jammed'],
  [null, 'unknown'],
])('%s km/h is %s', (speedKmh, expected) => {
  expect(getCongestion({ speedKmh })).toBe(expected);
});

test('a segment without data counts at the mean speed of the others', () => {
  expect(estimateTravelTime([buildSegment(), UNMEASURED])).toEqual({
    status: 'known',
    durationMin: 8,
    estimatedCount: 1,
  });
});

test('travel time is unknown without any data', () => {
  expect(estimateTravelTime([UNMEASURED])).toEqual({ status: 'unknown' });
});

test('a closed segment leaves no travel time', () => {
  expect(estimateTravelTime([buildSegment({ isClosed: true })])).toEqual({ status: 'closed' });
});
