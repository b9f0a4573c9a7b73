import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';

import type { Services } from '../services/services';
import { App } from './App';

/** Starts the app. `Wrapper` renders inside the providers and around the navigator. */
export function registerApp(services: Services, Wrapper?: ComponentType<PropsWithChildren>): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} Wrapper={Wrapper} />);
}
