import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('choosing Chinese translates the app', async () => {
  await renderApp('settings/language');

  await userEvent.press(await screen.findByRole('radio', { name: '繁體中文' }));

  expect(await screen.findByRole('heading', { name: '語言' })).toBeOnTheScreen();
});

test('choosing the dark theme changes the text colour', async () => {
  await renderApp('settings/appearance');

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#ECEDEE' });
});
