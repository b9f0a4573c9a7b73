import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Connectivity } from '../services/connectivity';

/** Pauses requests while offline or in the background, and refreshes on return. */
export function useQueryLifecycle(connectivity: Connectivity): void {
  useEffect(
    () => connectivity.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [connectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
