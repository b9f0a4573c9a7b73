import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildStation } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function search(text, stations) {
  await renderApp('search', { routes: { '/search': { stations } } });
  await fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

test('results never write to the field, so a Zhuyin composition survives', async () => {
  await search('台ㄅㄟ', [buildStation()]);

  await screen.findByText('Taipei');

  expect(screen.getByRole('searchbox').props.value).toBeUndefined();
});

test('a query without matches is quoted back', async () => {
  await search('xyz', []);

  expect(await screen.findByText('No results for “xyz”')).toBeOnTheScreen();
});

test('a chosen station is offered as a recent search', async () => {
  await search('taipei', [buildStation()]);
  await userEvent.press(await screen.findByText('Taipei'));
  await screen.unmount();

  await renderApp('search');

  expect(await screen.findByRole('button', { name: 'Taipei, TRA' })).toBeOnTheScreen();
});

test('allowing location lists the nearest stations', async () => {
  await renderApp('search');

  await userEvent.press(await screen.findByRole('button', { name: 'Allow location' }));

  expect(await screen.findByRole('button', { name: 'Taipei, TRA, 140 m' })).toBeOnTheScreen();
});
