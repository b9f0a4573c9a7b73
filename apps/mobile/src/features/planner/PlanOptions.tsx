import { useQueryClient } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { formatIsoTime, MINUTE_MS, toMs } from '../../time/time';
import { PlanCard } from './PlanCard';
import { getPlansKey, usePlansQuery, type Plan, type PlanRequest, type PlanTime } from './queries';

interface Props {
  request: PlanRequest;
  onSelect: (detailRequest: PlanRequest & { planId: string }) => void;
  onChangeTime: (time: PlanTime) => void;
  onChooseTime: () => void;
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
  if (!query.data) {
    const isOutsideTaiwan = getErrorCode(query.error) === 'invalidParameter';
    const unusable = {
      title: t('planner.unusableEndpoint.title'),
      body: t('planner.unusableEndpoint.body'),
    };
    return <QueryPlaceholder query={query} notFound={isOutsideTaiwan ? unusable : undefined} />;
  }
  const { data, receivedAtMs } = query;
  const { plans, emptyReason } = data;
  if (plans.length === 0) return <NoPlans reason={emptyReason} onChooseTime={onChooseTime} />;

  const selectPlan = (plan: Plan): void => {
    const detailRequest = {
      ...request,
      departAt: plan.scheduledDepartAt,
      arriveBy: undefined,
      lastTrip: undefined,
      planId: plan.id,
    };
    // The detail screen shows these results at once, then refreshes its own request.
    queryClient.setQueryData(getPlansKey(detailRequest), { data, receivedAtMs });
    onSelect(detailRequest);
  };
  // A labelled alternative can lie beyond the page, and a walk can start at any time.
  const pagePlans = plans.filter(
    ({ legs, labels }) =>
      legs.some((leg) => leg.ride) && (labels.length === 0 || labels.includes('fastest')),
  );
  const firstArrivalMs = Math.min(...pagePlans.map((plan) => toMs(plan.arriveAt)));
  const lastDepartureMs = Math.max(...pagePlans.map((plan) => toMs(plan.departAt)));
  return (
    <>
      <DataStatusBanner query={query} />
      {emptyReason === 'serviceEnded' && (
        <Banner icon={Moon} tone="primary" text={t('planner.serviceEnded')} />
      )}
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} onPress={() => selectPlan(plan)} />
      ))}
      {pagePlans.length > 0 && (
        <Row wraps>
          <ActionButton
            variant="secondary"
            label={t('planner.earlier')}
            onPress={() => onChangeTime({ arriveBy: formatIsoTime(firstArrivalMs - MINUTE_MS) })}
            style={styles.pageButton}
          />
          <ActionButton
            variant="secondary"
            label={t('planner.later')}
            onPress={() => onChangeTime({ departAt: formatIsoTime(lastDepartureMs + MINUTE_MS) })}
            style={styles.pageButton}
          />
        </Row>
      )}
    </>
  );
}

function NoPlans({
  reason,
  onChooseTime,
}: {
  reason: Schemas['PlanResults']['emptyReason'];
  onChooseTime: () => void;
}): ReactElement {
  const { t } = useTranslation();
  if (reason === 'noStopNearOrigin' || reason === 'noStopNearDestination') {
    return (
      <EmptyState
        icon={RouteOff}
        title={t(`planner.${reason}`)}
        body={t('planner.noStopNearBody')}
      />
    );
  }
  return (
    <EmptyState
      icon={RouteOff}
      title={t('planner.noPlans.title')}
      body={t('planner.noPlans.body')}
      action={{ label: t('planner.noPlans.action'), onPress: onChooseTime }}
    />
  );
}

const styles = StyleSheet.create({ pageButton: { flexGrow: 1 } });
