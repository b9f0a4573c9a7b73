import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import {
  Fragment,
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPersistOptions, createQueryClient } from '../api/queryClient';
import { useQueryLifecycle } from '../api/useQueryLifecycle';
import { MessageBar } from '../components/MessageBar';
import { PremiumHost } from '../features/premium/PremiumHost';
import { ServicesContext, type Services } from '../services/services';
import { CrashScreen } from './CrashScreen';
import { Navigator } from './Navigator';
import { PreferencesProvider } from './PreferencesProvider';
import { useWriteFailureMessage } from './useWriteFailureMessage';

interface Props {
  services: Services;
  /** The splash screen stays until this settles. */
  startup: Promise<unknown>;
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function App({ services, startup, Wrapper = Fragment }: Props): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const [isHydrated, setIsHydrated] = useState(false);
  useQueryLifecycle(services.connectivity);
  useWriteFailureMessage();
  useEffect(() => {
    void startup.finally(() => {
      setIsHydrated(true);
      SplashScreen.hide();
    });
  }, [startup]);
  if (!isHydrated) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <PreferencesProvider>
              {/* A cached response can be what crashed, so Reload starts without them. */}
              <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
                <Wrapper>
                  <Navigator />
                  <PremiumHost />
                </Wrapper>
              </ErrorBoundary>
              <MessageBar />
            </PreferencesProvider>
          </PersistQueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
