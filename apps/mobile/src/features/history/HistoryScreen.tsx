import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { formatRelativeDate } from '../../time/format';
import { formatIsoDate, getMidnightMs } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { ConfirmSheet } from './ConfirmSheet';
import { DistanceChart, TravelCalendar } from './HistoryCharts';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { PeriodTabs } from './PeriodTabs';
import type { HistorySummary } from './record';
import { computeStatistics, listInPeriod, type Period } from './statistics';
import { StatisticsCard } from './StatisticsCard';
import { deleteAllRecords } from './storage';
import { SummaryRow } from './SummaryRow';
import { useSummariesQuery } from './useHistoryQuery';

interface ListProps {
  allSummaries: HistorySummary[];
  period: Period;
  onShowAll: () => void;
}

function HistoryList({ allSummaries, period, onShowAll }: ListProps): ReactElement {
  const { t } = useTranslation();
  const todayMs = getMidnightMs(useClockValue(formatIsoDate));
  const summaries = listInPeriod(allSummaries, period, todayMs);
  return (
    <CardList
      items={summaries}
      getKey={({ id }) => id}
      getSectionTitle={({ startedAt }) => formatRelativeDate(t, startedAt, todayMs)}
      renderItem={(summary) => <SummaryRow summary={summary} />}
      header={
        summaries.length > 0 && (
          <View style={{ gap: SPACING.md, marginBottom: SPACING.md }}>
            <StatisticsCard statistics={computeStatistics(summaries)} />
            <DistanceChart summaries={summaries} period={period} nowMs={todayMs} />
            <TravelCalendar summaries={allSummaries} nowMs={todayMs} />
          </View>
        )
      }
      empty={
        <EmptyState
          icon={History}
          title={t('history.emptyPeriod.title')}
          body={t('history.emptyPeriod.body')}
          action={{ label: t('history.emptyPeriod.action'), onPress: onShowAll }}
        />
      }
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSummariesQuery();
  const [period, setPeriod] = useState<Period>('month');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const count = query.data?.length ?? 0;
  return (
    <Screen
      header={
        <ScreenHeader title={t('history.title')} subtitle={t('history.subtitle')}>
          {count > 0 && (
            <>
              <IconButton
                icon={MapIcon}
                label={t('history.heatmap')}
                onPress={() => navigation.push('HistoryHeatmap', { period })}
              />
              <IconButton
                icon={Trash}
                label={t('history.deleteAll.label')}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            </>
          )}
        </ScreenHeader>
      }
      toolbar={count > 0 && <PeriodTabs value={period} onChange={setPeriod} />}
    >
      {!query.data && <HistoryPlaceholder query={query} />}
      {query.data && count > 0 && (
        <HistoryList allSummaries={query.data} period={period} onShowAll={() => setPeriod('all')} />
      )}
      {query.data && count === 0 && (
        <ScrollContent>
          <EmptyState
            icon={History}
            title={t('history.empty.title')}
            body={t('history.empty.body')}
            action={{
              label: t('tracking.idle.action'),
              onPress: () => navigation.navigate('PlanTab', { screen: 'Plan', pop: true }),
            }}
          />
        </ScrollContent>
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('history.deleteAll.title')}
          body={t('history.deleteAll.body', { count })}
          confirmLabel={t('history.deleteAll.confirm')}
          onConfirm={() => void deleteAllRecords()}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
