import { useQueryClient } from '@tanstack/react-query';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryContent';
import { formatIsoTime, MINUTE_MS, toMs } from '../../time/time';
import { PlanCard } from './PlanCard';
import { getPlansKey, usePlansQuery, type Plan, type PlanRequest, type PlanTime } from './queries';

interface Props {
  request: PlanRequest;
  onSelect: (request: PlanRequest, plan: Plan) => void;
  onChangeTime: (time: PlanTime) => void;
  onChooseTime: () => void;
}

/** The plan's departure without its delay, from which a search finds it again if that shrinks. */
function getScheduledDeparture(plan: Plan): string {
  const delayMin = plan.legs.find((leg) => leg.ride)?.ride?.delayMin ?? 0;
  return formatIsoTime(toMs(plan.departAt) - delayMin * MINUTE_MS);
}

export function PlanOptions({
  request,
  onSelect,
  onChangeTime,
  onChooseTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = usePlansQuery(request);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { plans } = query.data;
  const lastPlan = plans.at(-1);
  if (!lastPlan) {
    return (
      <EmptyState
        icon={RouteOff}
        title={t('planner.noPlans.title')}
        body={t('planner.noPlans.body')}
        action={{ label: t('planner.noPlans.action'), onPress: onChooseTime }}
      />
    );
  }
  const selectPlan = (plan: Plan): void => {
    const detailRequest = {
      origin: request.origin,
      destination: request.destination,
      departAt: getScheduledDeparture(plan),
    };
    // The detail screen shows these results at once, then refreshes its own request.
    queryClient.setQueryData(
      getPlansKey(detailRequest),
      queryClient.getQueryData(getPlansKey(request)),
    );
    onSelect(detailRequest, plan);
  };
  return (
    <>
      <DataStatusBanner query={query} />
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} onPress={() => selectPlan(plan)} />
      ))}
      {lastPlan.legs.some((leg) => leg.ride) && (
        <ActionButton
          variant="secondary"
          label={t('planner.later')}
          onPress={() =>
            onChangeTime({ departAt: formatIsoTime(toMs(lastPlan.departAt) + MINUTE_MS) })
          }
        />
      )}
    </>
  );
}
