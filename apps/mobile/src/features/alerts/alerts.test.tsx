import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useDevState } from '../../../dev/fakes/devState';
import { toTime } from '../../../test/builders';
import { buildBoard } from '../../../test/railBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import type { Schemas } from '../../api/client';

const DISRUPTION: Schemas['Alert'] = {
  id: 'TRA:1',
  operator: 'TRA',
  title: '號誌故障',
  body: '列車減速慢行。',
  severity: 'disrupted',
  start: toTime('07:00'),
  end: toTime('08:02'),
  url: 'https://example.com/notice',
  stopIds: ['TRA:1000'],
};

function openPath(path: string, alerts = [DISRUPTION], thsrStatus = 'live') {
  const sources = [
    { operator: 'TRA', liveStatus: 'live', updatedAt: toTime('08:00') },
    { operator: 'THSR', liveStatus: thsrStatus, updatedAt: null },
  ];
  return renderApp(path, {
    routes: { '/alerts': { alerts, sources }, '/boards/tra/1000': buildBoard() },
  });
}

test('an alert shows its period', async () => {
  await openPath('alerts');

  expect(await screen.findByText('From 07:00 · expected until 08:02')).toBeOnTheScreen();
});

test('an alert disappears at its end time', async () => {
  await openPath('alerts');

  await advanceTime(121_000);

  expect(screen.getByText('No disruptions')).toBeOnTheScreen();
});

test('a failed feed is not normal service', async () => {
  await openPath('alerts', [], 'unavailable');

  expect(await screen.findByText('Status unknown')).toBeOnTheScreen();
  expect(screen.queryByText('No disruptions')).toBeNull();
});

test('a cached response is not normal service while offline', async () => {
  await openPath('alerts', []);
  await screen.findByText('No disruptions');

  await act(() => useDevState.setState({ isConnected: false }));

  expect(screen.queryByText('Normal service')).toBeNull();
});

test('the official notice opens its URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openPath('alerts');

  await userEvent.press(await screen.findByRole('button', { name: 'Official notice' }));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/notice');
});

test('the banner on Home opens the alerts', async () => {
  await openPath('');

  await userEvent.press(await screen.findByRole('button', { name: 'View' }));

  expect(await screen.findByText('列車減速慢行。')).toBeOnTheScreen();
});

test.each([
  ['names its station', { stopIds: ['TRA:1000'] }, 1],
  ['covers its whole system', { stopIds: null }, 1],
  ['names another station', { stopIds: ['TRA:1020'] }, 0],
  ['covers another system', { operator: 'THSR', stopIds: null }, 0],
])('a board with an alert that %s', async (_, overrides, expectedCount) => {
  await openPath('stations/TRA:1000', [{ ...DISRUPTION, ...overrides }]);

  await advanceTime(1000);

  expect(screen.queryAllByText(/號誌故障/)).toHaveLength(expectedCount);
});
