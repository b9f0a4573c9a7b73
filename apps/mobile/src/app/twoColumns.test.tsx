import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBoard, buildDeparture } from '../../test/railBuilders';
import { advanceTime, renderApp } from '../../test/renderApp';

async function setWindowWidth(width: number) {
  await act(() => Dimensions.set({ window: { width, height: 820, scale: 2, fontScale: 1 } }));
}

async function openSettingsPage(name: RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => setWindowWidth(1180));

test('a list with nothing selected shows a prompt beside it', async () => {
  await renderApp('more');

  expect(await screen.findByText(/^Choose something on the left/)).toBeOnTheScreen();
});

test('a second selection replaces the first', async () => {
  await renderApp('more');
  await openSettingsPage(/^Appearance/);
  await openSettingsPage(/^Language/);
  await setWindowWidth(390);

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('a detail beside its list has no Back button', async () => {
  await renderApp('more');

  await openSettingsPage(/^Language/);

  expect(await screen.findByRole('heading', { name: 'Language' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a board keeps polling while its train is open beside it', async () => {
  const routes = { '/boards/tra/1000': buildBoard({ departures: [buildDeparture('08:10')] }) };
  const api = await renderApp('stations/TRA:1000', { routes });
  await userEvent.press(await screen.findByText('08:10'));

  api.routes['/boards/tra/1000'] = buildBoard({ departures: [buildDeparture('08:25')] });
  await advanceTime(21_000);

  expect(await screen.findByText('08:25')).toBeOnTheScreen();
});
