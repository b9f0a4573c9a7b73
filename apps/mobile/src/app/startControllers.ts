import { startDriving } from '../features/freeway/startDriving';
import { getLanguage } from '../features/settings/getTranslator';
import { startTracking } from '../features/tracking/startTracking';
import { startWidgetSync } from '../features/widgets/startWidgetSync';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { hydrateStores } from '../storage/persistedStore';

/**
 * Loads the stores, then starts the work that runs outside React, so that it also runs when the
 * system launches the app in the background. Resolves to a function that stops it.
 */
export async function startControllers(services: Services): Promise<() => void> {
  await hydrateStores();
  await i18n.changeLanguage(getLanguage());
  const stopFunctions = [startTracking, startDriving, startWidgetSync].map((start) =>
    start(services),
  );
  return () => stopFunctions.forEach((stop) => stop());
}
