import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { getName, joinDetails } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import type { RouteTarget } from '../favorites/store';
import { useFavoriteToggle } from '../favorites/useFavoriteToggle';
import { BusAlertActions } from '../tracking/BusAlertActions';
import { BusStatusLabel } from './BusStatusLabel';
import { formatDirection } from './busText';
import type { RouteRow } from './routeRows';
import { useBusStatus } from './useBusStatus';

interface Props {
  routeTarget: RouteTarget;
  direction: Schemas['BusDirection'];
  patternId?: string;
  row: RouteRow;
  onClose: () => void;
}

/** What a rider can do with one stop of a route. */
export function RouteStopSheet(props: Props): ReactElement {
  const { routeTarget, direction, patternId, row, onClose } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useBusStatus(row.estimate);
  const { stopId, nameZh, nameEn } = row.stop;
  const favorite = useFavoriteToggle({ ...routeTarget, stop: { stopId, nameZh, nameEn } });
  return (
    <Sheet title={getName(t, row.stop)} onClose={onClose}>
      <Row isSpread wraps>
        <View style={{ flexShrink: 1 }}>
          <AppText variant="title">
            {`${getName(t, routeTarget)} ${formatDirection(t, direction)}`}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(t, [row.estimate?.plate, status.detail, status.following])}
          </AppText>
        </View>
        <BusStatusLabel status={status} />
      </Row>
      <Card isDivided>
        <ListRow
          icon={Signpost}
          title={t('bus.stop.open')}
          onPress={() => {
            onClose();
            navigation.push('BusStop', { stopId });
          }}
        />
        <ListRow
          icon={favorite.isSaved ? StarOff : Star}
          title={favorite.label}
          subtitle={favorite.isSaved ? undefined : t('bus.favoriteHint')}
          trailing={false}
          onPress={() => {
            onClose();
            favorite.toggle();
          }}
        />
      </Card>
      <BusAlertActions
        routeId={routeTarget.refId}
        direction={direction.direction}
        stopId={stopId}
        patternId={patternId}
        onDone={onClose}
        onSearch={() => navigation.push('Search')}
      />
    </Sheet>
  );
}
