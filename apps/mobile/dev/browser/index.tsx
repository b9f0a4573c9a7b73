/** The browser preview: the whole app on a simulated device. */
import '@expo/metro-runtime';

import { registerApp } from '../../src/app/registerApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { DeviceControls } from '../fakes/DeviceControls';
import { DevMenu } from '../fakes/DevMenu';
import { requestControls } from '../fakes/devServer';

// The preview's port is always this far above the API's, as 8082 is above 8000.
const PREVIEW_PORT_OFFSET = 82;

const apiUrl = `http://127.0.0.1:${Number(window.location.port) - PREVIEW_PORT_OFFSET}`;

// A restored trip is judged by the clock at start-up, so the dev clock is read first.
void requestControls(apiUrl)
  .catch(() => undefined)
  .then(() =>
    registerApp(createFakeServices(apiUrl), ({ children }) => (
      <DevMenu sections={<DeviceControls />}>{children}</DevMenu>
    )),
  );
