import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { buildStation } from './test/builders';
import { buildSearchResults } from './test/busBuilders';
import { createFakeApi } from './test/fakeApi';
import { buildBoard, buildDeparture } from './test/railBuilders';
import './test/phoneLibraryMocks';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('the production entry finds a station and shows its board', async () => {
  jest.setSystemTime(new Date('2027-03-08T08:00:00+08:00'));
  const board = buildBoard({ departures: [buildDeparture('08:10')] });
  const api = createFakeApi({
    '/search': buildSearchResults({ stations: [buildStation()] }),
    '/boards/tra/1000': board,
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  await render(<Root />);

  await userEvent.press(await screen.findByRole('button', { name: /^Search stations/ }));
  await userEvent.type(await screen.findByRole('searchbox'), 'taipei');
  await userEvent.press(await screen.findByRole('button', { name: 'Taipei, TRA' }));

  expect(await screen.findByText('08:10')).toBeOnTheScreen();
});
