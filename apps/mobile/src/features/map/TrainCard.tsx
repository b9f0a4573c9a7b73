import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails } from '../../i18n/names';
import { SPACING } from '../../theme/tokens';
import { describeSource, getTrainName, type Train } from './trains';

function describeSegment(t: TFunction, train: Train): string | undefined {
  const { previousStop, nextStop, isAtStop } = train;
  if (!previousStop) return undefined;
  const name = getName(t, previousStop);
  return isAtStop || !nextStop ? t('map.atStop', { name }) : `${name} → ${getName(t, nextStop)}`;
}

function describeDelay(t: TFunction, delayMin: number | null): string | undefined {
  if (delayMin === null) return undefined;
  return delayMin > 0 ? t('status.delayed', { minutes: delayMin }) : t('status.onTime');
}

function TrainSummary({ train }: { train: Train }): ReactElement {
  const { t } = useTranslation();
  const isReported = train.source === 'reported';
  return (
    <View style={styles.summary}>
      <Row wraps>
        <LineBadge label={getTrainName(t, train)} colorHex={train.route.colorHex} />
        {train.destination && (
          <AppText variant="title">
            {t('common.toward', { name: getName(t, train.destination) })}
          </AppText>
        )}
      </Row>
      <Row wraps isSpread>
        <AppText variant="secondary">
          {joinDetails(t, [describeSegment(t, train), describeDelay(t, train.delayMin)])}
        </AppText>
        <StatusPill
          icon={isReported ? Rss : Crosshair}
          tone={isReported ? 'success' : 'neutral'}
          label={describeSource(t, train.source)}
        />
      </Row>
    </View>
  );
}

export function TrainCard(props: { train: Train; onPress?: () => void }): ReactElement {
  const { train, onPress } = props;
  return (
    <Card aria-live="polite">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          <TrainSummary train={train} />
          <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <TrainSummary train={train} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  summary: { flex: 1, gap: SPACING.xs },
});
