import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { PermissionStatus, Position } from '../../services/location';
import { useServices } from '../../services/services';

const REFRESH_INTERVAL_MS = 30_000;

export interface RiderLocation {
  /** Undefined until the system has answered. */
  permission: PermissionStatus | undefined;
  position: Position | undefined;
  /** Permission is granted, but the device has no fix. */
  hasFailed: boolean;
  retry: () => Promise<unknown>;
  /** Asks for permission, or opens the system's settings if it can no longer be asked for. */
  requestPermission: () => Promise<void>;
}

/** The rider's position while the screen is focused. It never prompts by itself. */
export function useRiderLocation(): RiderLocation {
  const { location } = useServices();
  const options = { networkMode: 'always', subscribed: useIsFocused() } as const;
  const { data: permission, refetch: checkPermission } = useQuery({
    ...options,
    queryKey: ['location', 'permission'],
    queryFn: () => location.getPermission(),
    staleTime: 0,
  });
  const isGranted = permission === 'granted';
  const {
    data: position,
    isError,
    refetch: retry,
  } = useQuery({
    ...options,
    queryKey: ['location', 'position'],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return {
    permission,
    position: isGranted ? position : undefined,
    hasFailed: isGranted && isError && !position,
    retry,
    async requestPermission() {
      await (permission === 'blocked' ? location.openSettings() : location.requestPermission());
      await checkPermission();
    },
  };
}
