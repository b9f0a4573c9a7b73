import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { INITIAL_DEV_STATE, useDevState, type DevState } from '../dev/fakes/devState';
import { App } from '../src/app/App';
import { startControllers } from '../src/app/startControllers';
import { dismissMessage } from '../src/components/MessageBar';
import { createClock } from '../src/services/clock';
import type { Services } from '../src/services/services';
import { resetStores } from '../src/storage/persistedStore';
import { toTime } from './builders';
import { createFakeApi, type ApiRoutes } from './fakeApi';

interface Options {
  routes?: ApiRoutes;
  device?: Partial<DevState>;
  services?: Partial<Services>;
}

let startup: Promise<() => void> | undefined;

async function stopControllers() {
  (await startup)?.();
  startup = undefined;
}

afterEach(stopControllers);

beforeEach(async () => {
  jest.setSystemTime(new Date(toTime('08:00')));
  focusManager.setFocused(true);
  dismissMessage();
  resetStores();
  await AsyncStorage.clear();
});

/** Launches the whole app at a deep link, on a simulated device and a fake API, at 08:00. */
export async function renderApp(path: string, { routes = {}, device, services }: Options = {}) {
  const api = createFakeApi(routes);
  useDevState.setState({ ...INITIAL_DEV_STATE, ...device });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`daohang://${path}`);
  const fakeServices = createFakeServices('http://127.0.0.1', api.fetch);
  const allServices = { ...fakeServices, clock: createClock(() => Date.now()), ...services };
  await stopControllers();
  startup = startControllers(allServices);
  await render(<App services={allServices} startup={startup} />);
  await advanceTime(100);
  return api;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
