import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readData, type Schemas } from '../../api/client';
import { useApiQuery } from '../../api/useApiQuery';
import { CardList } from '../../components/CardList';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { QueryContent } from '../../components/QueryContent';
import { SPACING } from '../../theme/tokens';
import { formatIsoDate, MINUTE_MS, toMs } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';
import { PairRow } from './PairRow';

interface Props {
  origin: string;
  destination: string;
  date: string;
  isDirectOnly: boolean;
  onSelectRide: (ride: Schemas['PairRide']) => void;
}

/** The day's departures, scrolled to the next one. */
export function PairList({ isDirectOnly, onSelectRide, ...request }: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const [expandedId, setExpandedId] = useState<string>();
  const query = useApiQuery({
    key: ['stationPairs', request],
    load: (api) => readData(api.GET('/station-pairs', { params: { query: request } })),
    refreshIntervalMs: request.date === formatIsoDate(nowMs) ? MINUTE_MS : undefined,
    isPersisted: true,
  });
  const hasDeparted = (plan: Schemas['PairPlan']): boolean => toMs(plan.departAt) < nowMs;
  return (
    <QueryContent query={query}>
      {(results) => {
        const plans = results.plans.filter((plan) => !isDirectOnly || plan.transferCount === 0);
        const departedCount = plans.filter(hasDeparted).length;
        return (
          <>
            <View style={styles.banner}>
              <DataStatusBanner query={query} />
            </View>
            <CardList
              key={String(isDirectOnly)}
              items={plans}
              getKey={(plan) => plan.id}
              initialIndex={
                departedCount > 0 ? Math.min(departedCount, plans.length - 1) : undefined
              }
              renderItem={(plan) => (
                <PairRow
                  plan={plan}
                  hasDeparted={hasDeparted(plan)}
                  isExpanded={plan.id === expandedId}
                  onToggle={() => setExpandedId(plan.id === expandedId ? undefined : plan.id)}
                  onSelectRide={onSelectRide}
                />
              )}
              empty={
                <EmptyState
                  icon={RouteOff}
                  title={t('stationPairs.empty.title')}
                  body={t(
                    results.plans.length > 0
                      ? 'stationPairs.empty.noDirect'
                      : 'stationPairs.empty.body',
                  )}
                />
              }
              footer={plans.length > 0 && <Footnote text={t('stationPairs.fareNote')} />}
              onRefresh={query.refresh}
            />
          </>
        );
      }}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
