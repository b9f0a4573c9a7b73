import { screen, userEvent } from '@testing-library/react-native';

import { buildThsrBoard, buildThsrDeparture } from '../../../test/railBuilders';
import { renderApp } from '../../../test/renderApp';
import { formatCarNumbers } from './thsr';

const NONSTOP = buildThsrDeparture('0113', '08:31', [['1070', '10:05']]);
const VIA_TAOYUAN = buildThsrDeparture(
  '0613',
  '08:21',
  [
    ['1020', '08:40'],
    ['1070', '10:20'],
  ],
  { standard: 'limited' },
);

async function openBoard(overrides: Parameters<typeof buildThsrBoard>[0] = {}) {
  const board = buildThsrBoard({ departures: [VIA_TAOYUAN, NONSTOP], ...overrides });
  await renderApp('stations/THSR:1000', { routes: { '/boards/thsr/1000': board } });
  await screen.findByText('0613 Express');
}

test('a row has the duration, seats, cars and fare to its last stop, and nothing unknown', async () => {
  await openBoard();

  const name =
    'THSR 0613 Express, 08:21, reaches Zuoying at 10:20, 1 h 59 min, Scheduled, ' +
    'Standard: few, Non-reserved cars 10–12, Standard $1,490';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('choosing a destination keeps the trains that stop there, at its fare', async () => {
  await openBoard();

  await userEvent.press(screen.getByRole('button', { name: 'To last stop' }));
  await userEvent.press(screen.getByText('To Taoyuan'));

  expect(screen.getByRole('button', { name: /^THSR/ })).toHaveAccessibleName(/19 min.*\$160$/);
});

test('a failed seat source is stated', async () => {
  await openBoard({ seatSource: { liveStatus: 'unavailable', updatedAt: null } });

  expect(screen.getByText('Couldn’t load seat availability')).toBeOnTheScreen();
});

test('consecutive car numbers form a range', () => {
  expect(formatCarNumbers([1, 10, 11, 12])).toBe('1, 10–12');
});
