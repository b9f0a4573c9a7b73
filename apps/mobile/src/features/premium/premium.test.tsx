import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakePremiumServices, useFakeStore } from '../../../dev/fakes/premiumServices';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { useEntitlement } from './entitlement';
import { useSavedPersonalization } from './personalization';

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function advanceClockTo(time: string) {
  jest.setSystemTime(new Date(time));
  await advanceTime(1000);
}

describe('purchase', () => {
  test('buying the monthly plan starts Premium for its period', async () => {
    await renderApp('premium');
    await userEvent.press(await screen.findByRole('radio', { name: /NT\$60 a month/ }));

    await pressButton('Subscribe');

    expect(await screen.findByText('Premium is active, paid through 2027-04-07')).toBeOnTheScreen();
  });

  test.each([
    ['pending', /^Payment is pending/],
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t go through/],
  ])('a %s purchase says so and grants nothing', async (nextResult, expectedText) => {
    useFakeStore.setState({ nextResult });
    await renderApp('premium');

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(useEntitlement.getState().tier).toBe('free');
  });

  test('approving a pending purchase starts Premium', async () => {
    useFakeStore.setState({ nextResult: 'pending' });
    await renderApp('premium');
    await pressButton('Subscribe');

    await act(async () => useFakeStore.setState({ status: 'active' }));

    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
    expect(screen.queryByText(/^Payment is pending/)).toBeNull();
  });

  test('offline there are no plans', async () => {
    await renderApp('premium', { device: { isConnected: false } });

    expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('Retry loads the prices after a store failure', async () => {
    useFakeStore.setState({ isReachable: false });
    await renderApp('premium');
    await screen.findByText('Couldn’t get prices from the store');
    await act(async () => useFakeStore.setState({ isReachable: true }));

    await pressButton('Retry');

    expect(await screen.findByText('NT$490 a year')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('without a subscription it says so', async () => {
    await renderApp('premium');

    await pressButton('Restore purchase');

    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
  });

  test('it starts Premium from the store account', async () => {
    const { billing: fakeBilling } = createFakePremiumServices();
    const restore = () => {
      useFakeStore.setState({ status: 'active' });
      return fakeBilling.restore();
    };
    const billing = { ...fakeBilling, restore };
    await renderApp('premium', { services: { billing } });

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your subscription is restored.')).toBeOnTheScreen();
    expect(useEntitlement.getState().tier).toBe('premium');
  });
});

describe('expiry', () => {
  test.each([
    ['2027-03-11T07:59:00+08:00', /^Premium is active/],
    ['2027-03-11T08:01:00+08:00', /^Premium has expired/],
  ])('with no expiry date and no store, at %s the screen reads %s', async (time, expectedText) => {
    useFakeStore.setState({ status: 'active' });
    await renderApp('premium');
    await act(async () => useFakeStore.setState({ isReachable: false }));

    await advanceClockTo(time);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the colour theme lapses with Premium and returns with it', async () => {
    useFakeStore.setState({ status: 'active' });
    await renderApp('settings/personalization');
    await userEvent.press(await screen.findByRole('radio', { name: 'Taro' }));
    await userEvent.press(screen.getByText('More'));

    await act(async () => useFakeStore.setState({ status: 'none' }));
    expect(await screen.findByRole('button', { name: 'Personalise, Ocean' })).toBeOnTheScreen();

    await act(async () => useFakeStore.setState({ status: 'active' }));
    expect(await screen.findByRole('button', { name: 'Personalise, Taro' })).toBeOnTheScreen();
  });
});

describe('personalization', () => {
  test('it is locked without Premium', async () => {
    await renderApp('settings/personalization');

    expect(await screen.findByRole('radio', { name: 'Taro' })).toBeDisabled();
  });

  test('a section moves up', async () => {
    useFakeStore.setState({ status: 'active' });
    await renderApp('settings/personalization');

    await pressButton('Move Nearby up');

    expect(useSavedPersonalization.getState().sectionOrder).toEqual([
      'modes',
      'alerts',
      'nearby',
      'favorites',
    ]);
  });

  test('a hidden section leaves Home', async () => {
    useFakeStore.setState({ status: 'active' });
    await renderApp('settings/personalization');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Favourites' }));

    await pressButton('Back');

    expect(await screen.findByText('DAOHANG')).toBeOnTheScreen();
    expect(screen.queryByText('No favourites yet')).toBeNull();
  });
});
