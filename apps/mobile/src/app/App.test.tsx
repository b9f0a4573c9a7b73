import { screen, userEvent } from '@testing-library/react-native';

import { buildBoard } from '../../test/railBuilders';
import { renderApp } from '../../test/renderApp';

test('an unknown deep link opens Home', async () => {
  await renderApp('nowhere/at/all');

  expect(await screen.findByText('DAOHANG')).toBeOnTheScreen();
});

test('Back from a deep link leads to Home', async () => {
  await renderApp('stations/TRA:1000', { routes: { '/boards/tra/1000': buildBoard() } });

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('DAOHANG')).toBeOnTheScreen();
});

test('a rendering error shows the recovery screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderApp('stations/TRA:1000', {
    routes: { '/boards/tra/1000': buildBoard({ departures: null }) },
  });

  expect(await screen.findByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
