import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SearchHeader } from '../search/SearchHeader';
import type { Endpoint } from './endpoint';
import { EndpointResults } from './EndpointResults';
import { MapPointPicker } from './MapPointPicker';
import { addRecentEndpoint, usePlannerPreferences } from './preferences';
import { SavedEndpointRows } from './SavedEndpointRows';
import { useEndpointName } from './useEndpointName';

interface Props {
  placeholder: string;
  onSelect: (endpoint: Endpoint) => void;
  /** With it, the picker also offers the current location, home and work. */
  onSelectCurrentLocation?: () => void;
}

export function EndpointPicker({
  placeholder,
  onSelect,
  onSelectCurrentLocation,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isOnMap, setIsOnMap] = useState(false);
  const recentEndpoints = usePlannerPreferences((state) => state.recentEndpoints);
  const getEndpointName = useEndpointName();
  if (isOnMap) return <MapPointPicker onSelect={onSelect} onCancel={() => setIsOnMap(false)} />;

  const selectStop = (endpoint: Endpoint): void => {
    addRecentEndpoint(endpoint);
    onSelect(endpoint);
  };
  const clearRecents = {
    label: t('common.clear'),
    onPress: () => usePlannerPreferences.setState({ recentEndpoints: [] }),
  };
  return (
    <Screen header={<SearchHeader placeholder={placeholder} onChangeText={setText} />}>
      {text.trim() ? (
        <EndpointResults queryText={text.trim()} onSelect={selectStop} />
      ) : (
        <ScrollContent>
          <Card isDivided>
            {onSelectCurrentLocation && (
              <ListRow
                icon={LocateFixed}
                title={t('planner.currentLocation')}
                onPress={onSelectCurrentLocation}
              />
            )}
            <ListRow
              icon={MapPin}
              title={t('planner.chooseOnMap')}
              onPress={() => setIsOnMap(true)}
            />
          </Card>
          {onSelectCurrentLocation && <SavedEndpointRows onSelect={onSelect} />}
          {recentEndpoints.length > 0 && (
            <>
              <SectionHeader title={t('search.recent')} action={clearRecents} />
              <Card isDivided>
                {recentEndpoints.map((endpoint) => (
                  <ListRow
                    key={endpoint.id}
                    icon={History}
                    title={getEndpointName(endpoint.id)}
                    onPress={() => selectStop(endpoint)}
                  />
                ))}
              </Card>
            </>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
