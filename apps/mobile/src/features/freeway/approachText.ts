import type { TFunction } from 'i18next';

import { joinDetails } from '../../i18n/names';
import { getCameraLevel, type CameraApproach } from './cameraRules';

export function formatApproach(
  t: TFunction,
  { camera, distanceM }: CameraApproach,
): { title: string; body: string; spokenText: string } {
  const level = getCameraLevel(camera);
  const limit = camera.limitKmh;
  return {
    title: joinDetails(t, [
      t('freeway.driving.cameraAhead', { metres: Math.round(distanceM / 10) * 10 }),
      level && t(`freeway.levels.${level}`),
    ]),
    body: joinDetails(t, [t('freeway.limit', { limit }), camera.address]),
    // The car covers about 50 m while the sentence is spoken.
    spokenText: t('freeway.driving.spokenAlert', {
      metres: Math.max(Math.round(distanceM / 50), 1) * 50,
      limit,
    }),
  };
}
