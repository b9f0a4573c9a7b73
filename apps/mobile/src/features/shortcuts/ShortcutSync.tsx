import { useLinkTo } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showMessage } from '../../components/MessageBar';
import { i18n } from '../../i18n/i18n';
import { getName } from '../../i18n/names';
import { useServices } from '../../services/services';
import { useFavorites } from '../favorites/store';
import { useNetworkQuery } from '../stations/queries';
import { getFavoritePath, getStationPath } from './paths';
import { useShortcuts } from './store';

function reportSyncFailure(): void {
  showMessage({ text: i18n.t('shortcuts.syncFailed') });
}

function StationSync(): null {
  const { t } = useTranslation();
  const { shortcuts } = useServices();
  const { favorites } = useFavorites();
  const stations = useNetworkQuery().data?.stations;
  useEffect(() => {
    if (!stations) return;
    const entries = stations.map((station) => {
      const favorite = favorites.find(({ refId }) => refId === station.stopId);
      const { nameZh, nameEn } = station;
      return {
        path: getStationPath(station.stopId),
        name: getName(t, station),
        operatorName: t(`common.operators.${station.operator}`),
        // Dictation writes 台 where the operators write 臺.
        synonyms: [...new Set([nameZh, nameZh.replace(/臺/g, '台'), nameEn])].filter(Boolean),
        favoritePath: favorite && getFavoritePath(favorite),
      };
    });
    shortcuts.setStations(entries).catch(reportSyncFailure);
  }, [favorites, shortcuts, stations, t]);
  return null;
}

/** Publishes the rider's shortcuts to the system, and opens the ones that it invokes. */
export function ShortcutSync(): ReactElement | null {
  const { shortcuts } = useServices();
  const savedShortcuts = useShortcuts().shortcuts;
  const linkTo = useLinkTo();
  useEffect(() => {
    shortcuts.setShortcuts(savedShortcuts).catch(reportSyncFailure);
  }, [shortcuts, savedShortcuts]);
  useEffect(() => shortcuts.subscribe((path) => linkTo(`/${path}`)), [shortcuts, linkTo]);
  return shortcuts.acceptsStations ? <StationSync /> : null;
}
