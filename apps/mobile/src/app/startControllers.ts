import { startDriving } from '../features/freeway/startDriving';
import { startTracking } from '../features/tracking/startTracking';
import { startWidgetSync } from '../features/widgets/startWidgetSync';
import type { Services } from '../services/services';
import { hydrateStores } from '../storage/persistedStore';

/**
 * Loads the stores, then starts the work that runs outside React, so that it also runs when the
 * system launches the app in the background. Resolves to a function that stops it.
 */
export async function startControllers(services: Services): Promise<() => void> {
  await hydrateStores();
  const stopFunctions = [startTracking, startDriving, startWidgetSync].map((start) =>
    start(services),
  );
  return () => stopFunctions.forEach((stop) => stop());
}
