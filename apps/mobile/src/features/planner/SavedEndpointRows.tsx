import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screens';
import type { Endpoint } from './endpoint';
import { SAVED_ENDPOINT_NAMES, usePlannerPreferences } from './preferences';
import { useEndpointName } from './useEndpointName';

const ICONS = { home: House, work: Briefcase };

/** Home and work. A row sets its endpoint if that is unset, or if there is no `onSelect`. */
export function SavedEndpointRows({
  onSelect,
}: {
  onSelect?: (endpoint: Endpoint) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const preferences = usePlannerPreferences();
  const getEndpointName = useEndpointName();
  return (
    <Card isDivided>
      {SAVED_ENDPOINT_NAMES.map((name) => {
        const endpoint = preferences[name];
        const value =
          endpoint && (endpoint.nameZh ? getEndpointName(endpoint.id) : t('planner.mapPoint'));
        return (
          <ListRow
            key={name}
            icon={ICONS[name]}
            title={t(`planner.${name}`)}
            value={value ?? t('planner.notSet')}
            onPress={() =>
              endpoint && onSelect ? onSelect(endpoint) : navigation.push('SavedEndpoint', { name })
            }
          />
        );
      })}
    </Card>
  );
}
