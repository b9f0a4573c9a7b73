import type { TFunction } from 'i18next';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useDetailParams } from '../../navigation/columns';
import { useAppNavigation } from '../../navigation/screens';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, type Tone } from '../../theme/tokens';
import { formatClockTime } from '../../time/time';
import { getModeIcon } from './modeIcons';
import { getTotalDistanceM, type HistorySummary, type TravelMode } from './record';

export function describeDelay(t: TFunction, minutes: number): { label: string; tone: Tone } {
  return minutes > 0
    ? { label: t('status.delayed', { minutes }), tone: 'warning' }
    : { label: t('status.onTime'), tone: 'success' };
}

export function formatRecordFacts(t: TFunction, record: Omit<HistorySummary, 'delayMin'>): string {
  return joinDetails(t, [
    `${formatClockTime(record.startedAt)} – ${formatClockTime(record.endedAt)}`,
    formatDistance(t, getTotalDistanceM(record)),
  ]);
}

export function SummaryRow({ summary }: { summary: HistorySummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const isSelected = useDetailParams('HistoryRecord')?.recordId === summary.id;
  const [mode] = Object.keys(summary.distancesM) as TravelMode[];
  const delay = summary.delayMin === null ? undefined : describeDelay(t, summary.delayMin);
  const [title, subtitle] = [getName(t, summary.title), formatRecordFacts(t, summary)];
  return (
    <View style={isSelected && { backgroundColor: colors.primaryContainer }}>
      <ListRow
        leading={
          <View style={[styles.icon, { backgroundColor: colors.surfaceVariant }]}>
            <Icon icon={summary.kind === 'trip' || !mode ? Route : getModeIcon(mode)} size={18} />
          </View>
        }
        title={title}
        subtitle={subtitle}
        trailing={delay && <StatusPill {...delay} />}
        accessibilityLabel={joinPhrases(t, [title, subtitle, delay?.label])}
        onPress={() => navigation.push('HistoryRecord', { recordId: summary.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
