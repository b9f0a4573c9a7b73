/** A development build: the phone's real services, on the dev server's clock. */
import { registerApp } from '../../src/app/registerApp';
import { createNativeServices } from '../../src/native/createNativeServices';
import { DevMenu } from '../fakes/DevMenu';
import { devClock } from '../fakes/devServer';

registerApp({ ...createNativeServices(), clock: devClock }, DevMenu);
