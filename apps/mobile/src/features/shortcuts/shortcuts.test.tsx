import { act, screen, userEvent } from '@testing-library/react-native';

import { buildNetwork, buildStation } from '../../../test/builders';
import { buildBoard, buildDeparture } from '../../../test/railBuilders';
import { renderApp } from '../../../test/renderApp';
import { addFavorite } from '../favorites/store';
import { saveShortcut } from './store';

const WORK = { name: 'Work', path: 'stations/TRA%3A1000' };
const TAIPEI = {
  type: 'station',
  refId: 'TRA:1000',
  operator: 'TRA',
  nameZh: '臺北',
  nameEn: 'Taipei',
  direction: 'clockwise',
};

async function renderShortcuts(path = 'shortcuts') {
  const shortcuts = {
    acceptsStations: true,
    setStations: jest.fn(async () => undefined),
    setShortcuts: jest.fn(async () => undefined),
    subscribe: jest.fn(() => () => undefined),
  };
  const routes = {
    '/network': { ...buildNetwork(), stations: [buildStation()] },
    '/boards/tra/1000': buildBoard({ departures: [buildDeparture('08:10')] }),
  };
  await renderApp(path, { routes, services: { shortcuts } });
  return shortcuts;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterName(name: string) {
  const field = await screen.findByLabelText('Name');
  await userEvent.clear(field);
  await userEvent.paste(field, name);
}

test('a shortcut built from a favourite reaches the system with its direction', async () => {
  addFavorite(TAIPEI);
  const { setShortcuts } = await renderShortcuts();

  await pressButton(/^Taipei/);
  await enterName(' Work ');
  await pressButton('Save');

  expect(setShortcuts).toHaveBeenLastCalledWith([
    { name: 'Work', path: 'stations/TRA%3A1000?direction=clockwise' },
  ]);
});

test('renaming replaces the shortcut', async () => {
  saveShortcut(WORK);
  const { setShortcuts } = await renderShortcuts();

  await pressButton('Edit Work');
  await enterName('Office');
  await pressButton('Save');

  expect(setShortcuts).toHaveBeenLastCalledWith([{ ...WORK, name: 'Office' }]);
});

test.each([
  [' ', 'Enter a name.'],
  ['gym', 'Another shortcut has this name.'],
])('the name "%s" is refused', async (name, expectedError) => {
  saveShortcut(WORK);
  saveShortcut({ name: 'Gym', path: 'bikes' });
  await renderShortcuts();

  await pressButton('Edit Work');
  await enterName(name);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('leaving with an edited name offers to save it', async () => {
  saveShortcut(WORK);
  const { setShortcuts } = await renderShortcuts();
  await pressButton('Edit Work');
  await enterName('Office');

  await pressButton('Back');
  await screen.findByText('“Office” isn’t saved');
  await pressButton('Save');

  expect(setShortcuts).toHaveBeenLastCalledWith([{ ...WORK, name: 'Office' }]);
});

test('deleting can be undone', async () => {
  saveShortcut(WORK);
  const { setShortcuts } = await renderShortcuts();
  await pressButton('Edit Work');

  await pressButton('Delete shortcut');
  await pressButton('Undo');

  expect(setShortcuts.mock.calls).toEqual([[[WORK]], [[]], [[WORK]]]);
});

test('an invoked shortcut opens its board', async () => {
  const { subscribe } = await renderShortcuts('more');

  await act(async () => subscribe.mock.lastCall[0](WORK.path));

  expect(await screen.findByText('08:10')).toBeOnTheScreen();
});

test('the assistant knows a station by each spelling', async () => {
  const { setStations } = await renderShortcuts();

  expect(setStations).toHaveBeenLastCalledWith([
    expect.objectContaining({ path: 'stations/TRA%3A1000', synonyms: ['臺北', '台北', 'Taipei'] }),
  ]);
});
