import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { getName } from '../../i18n/names';
import type { Position } from '../../services/location';
import { SPACING } from '../../theme/tokens';
import { DirectionsButton } from '../planner/DirectionsButton';

const COORDINATE_DECIMALS = 5;

/** Where the rider held a finger, and the station there, if any. */
export interface PinnedPoint extends Position {
  station?: Schemas['Station'];
}

export function PointCard(props: { point: PinnedPoint; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { lat, lon, station } = props.point;
  const coordinates = [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));
  const endpoint = {
    id: station?.stopId ?? coordinates.join(),
    nameZh: station?.nameZh ?? '',
    nameEn: station?.nameEn ?? '',
  };
  return (
    <Card aria-live="polite" style={styles.card}>
      <View accessible style={styles.titles}>
        <AppText variant="title">{station ? getName(t, station) : t('map.droppedPin')}</AppText>
        <AppText variant="secondary">
          {station ? t(`common.operators.${station.operator}`) : coordinates.join(', ')}
        </AppText>
      </View>
      <DirectionsButton endpoint={endpoint} />
      <IconButton icon={X} label={t('common.close')} onPress={props.onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  titles: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
