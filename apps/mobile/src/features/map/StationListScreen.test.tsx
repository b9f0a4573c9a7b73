import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('stations are listed under their line', async () => {
  await renderApp('stations');

  expect(await screen.findByRole('heading', { name: 'Western Line' })).toBeOnTheScreen();
});
