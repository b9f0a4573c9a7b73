import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { HSINCHU, TAIPEI } from '../../../test/builders';
import { buildBikeStation } from '../../../test/busBuilders';
import { buildBoard, buildDeparture } from '../../../test/railBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { addFavorite, useFavorites } from './store';

function saveStations(...names) {
  for (const { stopId, nameZh, nameEn } of names) {
    addFavorite({ type: 'station', refId: stopId, operator: 'TRA', nameZh, nameEn });
  }
}

const listSavedNames = () => useFavorites.getState().favorites.map(({ nameEn }) => nameEn);

test("a board's star puts its next departure on Home", async () => {
  await renderApp('stations/TRA:1000', { routes: { '/boards/tra/1000': buildBoard() } });

  await userEvent.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Local 123 to Hsinchu')).toBeOnTheScreen();
});

test('a card skips a cancelled train', async () => {
  saveStations(TAIPEI);
  const departures = [
    buildDeparture('08:05', { trainNo: '1', status: 'cancelled' }),
    buildDeparture('08:10'),
  ];

  await renderApp('', { routes: { '/boards/tra/1000': buildBoard({ departures }) } });

  expect(await screen.findByText('08:10')).toBeOnTheScreen();
});

test('a station that has vanished reads as no longer served', async () => {
  saveStations(TAIPEI);

  await renderApp('');

  expect(await screen.findByText('No longer served')).toBeOnTheScreen();
});

test('Delete removes a favourite', async () => {
  saveStations(TAIPEI, HSINCHU);
  await renderApp('favorites');

  await userEvent.press(await screen.findByRole('button', { name: 'Delete Taipei' }));

  expect(listSavedNames()).toEqual(['Hsinchu']);
});

test('Undo restores a favourite at its index', async () => {
  saveStations(TAIPEI, HSINCHU);
  await renderApp('favorites');

  await userEvent.press(await screen.findByRole('button', { name: 'Delete Taipei' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(listSavedNames()).toEqual(['Taipei', 'Hsinchu']);
});

test('a screen reader can reorder favourites', async () => {
  saveStations(TAIPEI, HSINCHU);
  await renderApp('favorites');

  const handle = await screen.findByRole('button', { name: 'Reorder Hsinchu' });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  expect(listSavedNames()).toEqual(['Hsinchu', 'Taipei']);
});

describe.each(['busStop', 'route', 'bike'])('a %s that has vanished', (type) => {
  beforeEach(() => addFavorite({ type, refId: 'TPE999', nameZh: '舊站', nameEn: 'Old stop' }));

  test('keeps its name and reads as no longer served', async () => {
    await renderApp('');

    const card = await screen.findByRole('button', { name: /No longer served/ });

    expect(card).toHaveTextContent(/Old stop/);
  });

  test('can be deleted', async () => {
    await renderApp('favorites');

    await userEvent.press(await screen.findByRole('button', { name: 'Delete Old stop' }));

    expect(listSavedNames()).toEqual([]);
  });
});

describe('with 12 favourites', () => {
  function answerBatch(url) {
    const responses = url.searchParams
      .getAll('path')
      .map((path) =>
        path === '/bikes/stations/TPE0'
          ? { status: 404, body: JSON.stringify({ code: 'notFound' }) }
          : { status: 200, body: JSON.stringify(buildBikeStation()) },
      );
    return { responses };
  }

  beforeEach(() => {
    for (let index = 0; index < 12; index++) {
      addFavorite({ type: 'bike', refId: `TPE${index}`, nameZh: '單車站', nameEn: 'Bike station' });
    }
  });

  test('Home makes one request for each refresh', async () => {
    const api = await renderApp('', { routes: { '/batch': answerBatch } });

    await advanceTime(45_000);

    const paths = api.requests.map(({ pathname }) => pathname);
    expect(paths.filter((path) => /^\/(batch|bikes)/.test(path))).toEqual(Array(3).fill('/batch'));
  });

  test('one that has vanished leaves the other cards live', async () => {
    await renderApp('', { routes: { '/batch': answerBatch } });

    expect(await screen.findByText('No longer served')).toBeOnTheScreen();
    expect(screen.getAllByText('docks')).toHaveLength(11);
  });
});
