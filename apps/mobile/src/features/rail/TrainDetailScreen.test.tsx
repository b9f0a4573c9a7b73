import { screen } from '@testing-library/react-native';

import { toTime } from '../../../test/builders';
import { buildTrain } from '../../../test/railBuilders';
import { renderApp } from '../../../test/renderApp';

const openTrain = (train = buildTrain(), stopIndex = 1) =>
  renderApp(`trains/TRA/123?stopIndex=${stopIndex}`, { routes: { '/trains/123': train } });

test('a delay shifts the countdown once', async () => {
  const train = buildTrain();
  Object.assign(train.stops[1], {
    status: 'delayed',
    delayMin: 10,
    estimatedTime: toTime('08:20'),
  });

  await openTrain(train);

  expect(await screen.findByText('19')).toBeOnTheScreen();
});

test("the countdown moves to the next stop once the rider's has passed", async () => {
  await openTrain(buildTrain(), 0);

  expect(await screen.findByText('Leaves Taipei in')).toBeOnTheScreen();
});

test.each([
  ['estimated', 'Estimated'],
  ['reported', 'Reported'],
])('a position that is %s says so', async (source, expected) => {
  const train = buildTrain();

  await openTrain({ ...train, position: { ...train.position, source } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a stop after midnight shows its date', async () => {
  const train = buildTrain();
  const time = toTime('00:40', '2027-03-09');
  Object.assign(train.stops[2], { scheduledTime: time, scheduledArrivalTime: time });

  await openTrain(train);

  expect(await screen.findByText('Tue, Mar 9')).toBeOnTheScreen();
});

test('a cancelled train says so in place of a countdown', async () => {
  await openTrain(buildTrain({ phase: 'cancelled', position: null }));

  expect(await screen.findByText('This train is cancelled')).toBeOnTheScreen();
});

test('a train that does not run says so', async () => {
  await renderApp('trains/TRA/999');

  expect(await screen.findByText('This train doesn’t run on this date')).toBeOnTheScreen();
});
