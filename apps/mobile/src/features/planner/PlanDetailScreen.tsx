import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { formatRelativeDate } from '../../time/format';
import { useCurrentMinute } from '../../time/useClockValue';
import { formatPlanDuration, formatPlanFacts, formatTimeSpan } from './planText';
import { PlanTimeline } from './PlanTimeline';
import { usePlansQuery } from './queries';

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useCurrentMinute();
  const { planId, origin, destination } = route.params;
  const query = usePlansQuery(route.params);
  const plan = query.data?.plans.find(({ id }) => id === planId);
  const subtitle =
    plan &&
    joinDetails(t, [
      formatRelativeDate(t, plan.departAt, nowMs),
      formatPlanDuration(t, plan),
      formatPlanFacts(t, plan),
    ]);

  const openRide = ({
    route: { operator },
    trainNo,
    serviceDate,
    boardStopIndex,
  }: Schemas['LegRide']): void => {
    if (operator && trainNo)
      navigation.push('TrainDetail', { operator, trainNo, serviceDate, stopIndex: boardStopIndex });
  };
  const showOptions = (): void =>
    navigation.navigate('PlanTab', { screen: 'Plan', params: { origin, destination }, pop: true });

  return (
    <Screen
      header={
        <ScreenHeader
          title={plan ? formatTimeSpan(plan) : t('planner.detailTitle')}
          subtitle={subtitle}
        />
      }
    >
      <QueryContent query={query}>
        {() => (
          <ScrollContent onRefresh={query.refresh}>
            <DataStatusBanner query={query} />
            {plan ? (
              <PlanTimeline plan={plan} onSelectRide={openRide} />
            ) : (
              <EmptyState
                icon={RouteOff}
                title={t('planner.expired.title')}
                body={t('planner.expired.body')}
                action={{ label: t('planner.expired.action'), onPress: showOptions }}
              />
            )}
            <Footnote text={t('common.disclaimer')} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
