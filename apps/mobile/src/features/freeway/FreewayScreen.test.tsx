import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildFreewayRoutes, buildSegment } from '../../../test/freewayBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';

const NEXT_SEGMENT = { id: 'next', startName: '內湖', endName: '東湖', startKm: 17, endKm: 15 };

const openFreeway = (...segments) => renderApp('freeway', { routes: buildFreewayRoutes(segments) });
const findButton = (name) => screen.findByRole('button', { name });

async function openCamera(segment = buildSegment()) {
  await openFreeway(segment);
  await userEvent.longPress(await findButton(/^圓山 to 內湖/));
}

test('a segment without a measurement reads as no data', async () => {
  await openFreeway(buildSegment({ speedKmh: null }));

  expect(await findButton('圓山 to 內湖, No data')).toBeOnTheScreen();
});

test('a tap shows the speed at each detector', async () => {
  await openFreeway(buildSegment());

  await userEvent.press(await findButton('圓山 to 內湖, 90 km/h, Clear'));

  expect(await screen.findByText('22.4K · 41')).toBeOnTheScreen();
  expect(screen.getByText('18K · No data')).toBeOnTheScreen();
});

test('a direction tab lists the other carriageway', async () => {
  await openFreeway(buildSegment(), buildSegment({ ...NEXT_SEGMENT, direction: 'southbound' }));

  await userEvent.press(await screen.findByRole('tab', { name: 'South' }));

  expect(await screen.findByText('內湖 → 東湖')).toBeOnTheScreen();
});

test('travel time covers the chosen interchanges', async () => {
  await openFreeway(buildSegment(), buildSegment({ ...NEXT_SEGMENT, travelTimeSec: 120 }));

  await userEvent.press(await findButton('圓山'));
  await userEvent.press(await screen.findByRole('radio', { name: '內湖' }));

  expect(await screen.findByText('2 min')).toBeOnTheScreen();
});

test('a segment chosen on the map shows its detectors', async () => {
  await openFreeway(buildSegment());

  await userEvent.press(await findButton('Show map'));
  await userEvent.press(await findButton('圓山 → 內湖'));

  expect(await screen.findByText('22.4K · 41')).toBeOnTheScreen();
});

test('a long press opens the camera feed', async () => {
  await openCamera();

  expect(screen.getByTestId('camera-view')).toHaveProp('source', {
    uri: 'http://127.0.0.1/cctv/1',
  });
});

test('a feed that is not http(s) is never opened', async () => {
  await openCamera(buildSegment({ cctvUrl: 'file:///stream.mjpg' }));

  expect(screen.getByText('Can’t play this camera')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-view')).toBeNull();
});

test('a feed without a frame fails after 15 s', async () => {
  await openCamera();

  await advanceTime(15_000);

  expect(screen.getByText('Can’t play this camera')).toBeOnTheScreen();
});

test('a failed feed can be retried', async () => {
  await openCamera();
  await fireEvent(screen.getByTestId('camera-view'), 'error');

  await userEvent.press(await findButton('Retry'));

  expect(screen.getByText('Connecting to the camera')).toBeOnTheScreen();
});
