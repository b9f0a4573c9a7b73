import { buildDeparture } from '../../../test/railBuilders';
import { trimToCompleteRows } from './calls';

test('a board of both directions ends where the busier direction runs out', () => {
  const rows = [
    buildDeparture('08:00'),
    buildDeparture('08:10'),
    buildDeparture('12:00', { direction: 'clockwise' }),
  ];

  expect(trimToCompleteRows(rows, 2)).toEqual(rows.slice(0, 2));
});
