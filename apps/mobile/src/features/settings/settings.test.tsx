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

test.each([/TDX platform/, 'Official notices take precedence.', 'This app sells no tickets'])(
  'About states %s',
  async (text) => {
    await renderApp('about');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('a package opens its licence text', async () => {
  await renderApp('about/licenses');

  await userEvent.press(await screen.findByRole('button', { name: 'zustand, MIT' }));

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
