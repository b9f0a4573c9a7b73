import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { MODE_CHART_COLORS } from '../../theme/modeColors';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Statistics } from './statistics';

function Figure({
  value,
  unit,
  label,
}: {
  value: number | string;
  unit?: string;
  label: string;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="time" style={styles.value}>
        {value}
        {unit && <AppText variant="captionBold">{` ${unit}`}</AppText>}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export function StatisticsCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { tripCount, distanceM, durationMin, measuredCount, punctualShare, modeShares } =
    statistics;
  const showsHours = durationMin >= 120;
  return (
    <Card style={styles.card}>
      <Row wraps>
        <Figure value={tripCount} label={t('history.tripCount')} />
        <Figure
          value={(distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0)}
          unit={t('history.kilometreUnit')}
          label={t('history.distance')}
        />
        <Figure
          value={showsHours ? Math.round(durationMin / 60) : durationMin}
          unit={t(showsHours ? 'history.hourUnit' : 'history.minuteUnit')}
          label={t('history.duration')}
        />
        <Figure
          value={punctualShare === null ? '–' : Math.round(punctualShare * 100)}
          unit={punctualShare === null ? undefined : '%'}
          label={t('history.punctuality')}
        />
      </Row>
      {modeShares.length > 0 && (
        <>
          <View style={styles.bar}>
            {modeShares.map(({ mode, share }) => (
              <View
                key={mode}
                style={[styles.segment, { flex: share, backgroundColor: MODE_CHART_COLORS[mode] }]}
              />
            ))}
          </View>
          <Row wraps style={styles.legend}>
            {modeShares.map(({ mode, share }) => (
              <Row key={mode} gap="xs">
                <View style={[styles.dot, { backgroundColor: MODE_CHART_COLORS[mode] }]} />
                <AppText variant="caption">
                  {`${t(`history.modes.${mode}`)} ${Math.round(share * 100) || '<1'}%`}
                </AppText>
              </Row>
            ))}
          </Row>
        </>
      )}
      {measuredCount > 0 && (
        <AppText variant="caption">
          {t('history.punctualityNote', { count: measuredCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: SPACING.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { fontWeight: '800' },
  bar: { flexDirection: 'row', gap: 2, marginTop: SPACING.xs },
  segment: { minWidth: 3, height: 9, borderRadius: 3 },
  legend: { columnGap: SPACING.md, rowGap: 2 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
