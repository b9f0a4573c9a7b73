/** A development build: the phone's real services, except the clock, billing and ads. */
import { registerApp } from '../../src/app/registerApp';
import { createNativeServices } from '../../src/native/createNativeServices';
import { DevMenu } from '../fakes/DevMenu';
import { devClock } from '../fakes/devServer';
import { PremiumControls } from '../fakes/PremiumControls';
import { createFakePremiumServices } from '../fakes/premiumServices';

registerApp(
  { ...createNativeServices(), ...createFakePremiumServices(), clock: devClock },
  ({ children }) => <DevMenu sections={<PremiumControls />}>{children}</DevMenu>,
);
