import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { getName } from '../../i18n/names';
import { FavoriteTile } from '../favorites/FavoriteTile';
import type { BikeTarget } from '../favorites/store';
import { formatClosure, formatCount, getCountColor } from './bikeText';
import { useBikeStationQuery } from './queries';

export function BikeTile({
  target,
  onPress,
}: {
  target: BikeTarget;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FavoriteTile
      badge={<Icon icon={Bike} color="primary" />}
      title={getName(t, target)}
      query={useBikeStationQuery(target.refId)}
      onPress={onPress}
    >
      {(station) => {
        const closure = formatClosure(t, station);
        return (
          <>
            <Row wraps>
              {closure ? (
                <StatusPill tone="error" label={closure} />
              ) : (
                (['bikes', 'docks'] as const).map((column) => (
                  <Row key={column} gap="xs" style={styles.count}>
                    <AppText variant="time" color={getCountColor(station[column])}>
                      {formatCount(station[column])}
                    </AppText>
                    <AppText variant="captionBold">{t(`bikes.${column}`)}</AppText>
                  </Row>
                ))
              )}
            </Row>
            {!!station.eBikes && (
              <AppText variant="caption">
                {t('bikes.eBikeCount', { count: station.eBikes })}
              </AppText>
            )}
          </>
        );
      }}
    </FavoriteTile>
  );
}

const styles = StyleSheet.create({ count: { alignItems: 'baseline' } });
