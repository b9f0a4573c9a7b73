import { showMessage } from '../../src/components/MessageBar';
import type { PermissionStatus } from '../../src/services/location';
import type { Services } from '../../src/services/services';
import { createFakeBookingServices } from './bookingServices';
import { createFakeMapServices } from './mapServices';
import { createFakeTrackingServices } from './trackingServices';
import { createFakeFreewayServices } from './freewayServices';
import { createFakePremiumServices } from './premiumServices';
import { createFakeSystemServices } from './systemServices';
import { devClock } from './devServer';
import { useDevState } from './devState';
import { FakeDatePicker } from './FakeDatePicker';

function grantLocation(): PermissionStatus {
  useDevState.setState({ locationPermission: 'granted' });
  return 'granted';
}

/** A simulated device in front of the server at `apiUrl`. */
export function createFakeServices(
  apiUrl: string,
  send: Services['fetch'] = (request) => fetch(request),
): Services {
  return {
    apiUrl,
    fetch: (request) =>
      useDevState.getState().isConnected
        ? send(request)
        : Promise.reject(new TypeError('Network request failed')),
    clock: devClock,
    connectivity: {
      subscribe(listener) {
        listener(useDevState.getState().isConnected);
        return useDevState.subscribe(({ isConnected }) => listener(isConnected));
      },
    },
    location: {
      getPermission: async () => useDevState.getState().locationPermission,
      requestPermission: async () => grantLocation(),
      getPosition: async () => useDevState.getState().position,
      openSettings: async () => void grantLocation(),
    },
    haptics: { play: () => undefined },
    shareText: async (text) => showMessage({ text }),
    DatePicker: FakeDatePicker,
    ...createFakeBookingServices(),
    ...createFakeMapServices(),
    ...createFakeTrackingServices(),
    ...createFakeFreewayServices(),
    ...createFakePremiumServices(),
    ...createFakeSystemServices(),
  };
}
