import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { getName } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import type { Endpoint } from './endpoint';
import type { EndpointField } from './EndpointCard';
import { addRecentEndpoint } from './preferences';

/** An icon button that offers "From here" and "To here". */
export function DirectionsButton({ endpoint }: { endpoint: Endpoint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const planTrip = (field: EndpointField): void => {
    setIsOpen(false);
    if (endpoint.nameZh) addRecentEndpoint(endpoint);
    navigation.navigate('PlanTab', { screen: 'Plan', params: { [field]: endpoint.id }, pop: true });
  };
  return (
    <>
      <IconButton icon={Route} label={t('planner.directions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={getName(t, endpoint) || t('planner.mapPoint')}
          onClose={() => setIsOpen(false)}
        >
          <Card isDivided>
            <ListRow
              icon={CircleDot}
              title={t('planner.fromHere')}
              onPress={() => planTrip('origin')}
            />
            <ListRow
              icon={MapPin}
              title={t('planner.toHere')}
              onPress={() => planTrip('destination')}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
