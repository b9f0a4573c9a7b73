import { useTranslation } from 'react-i18next';

import { getName } from '../../i18n/names';
import { useNetworkQuery } from '../stations/queries';
import { CURRENT_LOCATION_ID, isPointId } from './endpoint';
import { SAVED_ENDPOINT_NAMES, usePlannerPreferences } from './preferences';

/** Returns a function that names a station with its operator, and any other endpoint plainly. */
export function useEndpointName(): (id: string) => string {
  const { t } = useTranslation();
  const stations = useNetworkQuery().data?.stations;
  const preferences = usePlannerPreferences();
  return (id) => {
    if (id === CURRENT_LOCATION_ID) return t('planner.currentLocation');
    const station = stations?.find(({ stopId }) => stopId === id);
    if (station) return `${getName(t, station)} (${t(`common.operators.${station.operator}`)})`;
    const known = [preferences.home, preferences.work, ...preferences.recentEndpoints].find(
      (endpoint) => endpoint?.id === id,
    );
    if (known?.nameZh) return getName(t, known);
    const savedName = SAVED_ENDPOINT_NAMES.find((name) => preferences[name]?.id === id);
    if (savedName) return t(`planner.${savedName}`);
    return t(isPointId(id) ? 'planner.mapPoint' : 'planner.unnamedStop');
  };
}
