import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';

import type { Services } from '../services/services';
import { App } from './App';
import { startControllers } from './startControllers';

/** Starts the app. `Wrapper` renders inside the providers and around the navigator. */
export function registerApp(services: Services, Wrapper?: ComponentType<PropsWithChildren>): void {
  void SplashScreen.preventAutoHideAsync();
  const startup = startControllers(services);
  registerRootComponent(() => <App services={services} startup={startup} Wrapper={Wrapper} />);
}
