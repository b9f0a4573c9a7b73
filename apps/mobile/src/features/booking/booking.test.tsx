import { screen, userEvent } from '@testing-library/react-native';

import { LOCAL_ROUTE } from '../../../test/builders';
import { buildErrorResponse } from '../../../test/fakeApi';
import { buildTrain } from '../../../test/railBuilders';
import { renderApp } from '../../../test/renderApp';

const TRA_APP = { androidPackage: 'tw.gov.tra.twtraffic', appStoreId: '1441617748' };
const PUYUMA = buildTrain({ route: { ...LOCAL_ROUTE, id: 'TRA:2' }, requiresTicket: true });
const LINK = { url: 'https://booking.example/123' };

async function openTrain(train = PUYUMA, link: object = LINK, isInstalled?: boolean) {
  const appLauncher = {
    checkIsInstalled: async () => isInstalled,
    openApp: jest.fn(),
    openStorePage: jest.fn(),
    openUrl: jest.fn(),
  };
  const api = await renderApp('trains/TRA/123?stopIndex=1', {
    routes: { '/trains/123': train, '/booking-links': link },
    services: { appLauncher },
  });
  await screen.findByText('Hsinchu');
  return { api, appLauncher };
}

const pressBook = () => userEvent.press(screen.getByRole('button', { name: 'Book' }));

test("Book requests a link from the rider's stop to the last", async () => {
  const { api } = await openTrain();

  await pressBook();

  expect(api.requests.find(({ pathname }) => pathname === '/booking-links')?.search).toBe(
    '?operator=TRA&trainNo=123&serviceDate=2027-03-08&origin=TRA%3A1000&destination=TRA%3A1210',
  );
});

test('Book opens the deep link', async () => {
  const { appLauncher } = await openTrain();

  await pressBook();

  expect(appLauncher.openUrl).toHaveBeenCalledWith(LINK.url);
});

test('Book opens the store page when the app is missing', async () => {
  const { appLauncher } = await openTrain(PUYUMA, LINK, false);

  await pressBook();

  expect(appLauncher.openStorePage).toHaveBeenCalledWith(TRA_APP);
});

test('Book opens the installed app when the link request fails', async () => {
  const { appLauncher } = await openTrain(PUYUMA, buildErrorResponse(503), true);

  await pressBook();

  expect(appLauncher.openApp).toHaveBeenCalledWith(TRA_APP);
});

test('without a link, and not knowing of the app, Book opens the store page', async () => {
  const { appLauncher } = await openTrain(PUYUMA, { url: null });

  await pressBook();

  expect(appLauncher.openStorePage).toHaveBeenCalledWith(TRA_APP);
});

test('a launch that fails is reported', async () => {
  const { appLauncher } = await openTrain();
  appLauncher.openUrl.mockRejectedValue(new Error('no handler'));

  await pressBook();

  expect(await screen.findByText(/^Couldn’t open the booking app/)).toBeOnTheScreen();
});

test('a local train cannot be booked', async () => {
  await openTrain(buildTrain());

  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('a train that takes no stored-value card says so', async () => {
  await openTrain();

  expect(screen.getByText(/^You need a ticket for this train/)).toBeOnTheScreen();
});
