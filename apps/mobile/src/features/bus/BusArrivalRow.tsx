import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { joinDetails, joinPhrases, pickText } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { BusStatusLabel } from './BusStatusLabel';
import { formatDirection, getRouteNumber } from './busText';
import { CountdownRow } from './CountdownRow';
import { useBusStatus } from './useBusStatus';

type BusArrival = Schemas['BusArrival'];

export function getArrivalKey({ route, branchZh, estimate }: BusArrival): string {
  return [route.id, branchZh, estimate.direction, estimate.stopIndex].join();
}

/** Opens the route at the arrival's stop. `stopText` names that stop in a list of several. */
export function BusArrivalRow({
  arrival,
  stopText,
}: {
  arrival: BusArrival;
  stopText?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { route, estimate, branchZh, branchEn } = arrival;
  const status = useBusStatus(estimate);
  const number = getRouteNumber(t, route);
  const direction = formatDirection(t, arrival);
  const branch = branchZh !== null && branchZh !== route.number && pickText(t, branchZh, branchEn);
  return (
    <CountdownRow
      badge={{ label: number }}
      title={direction}
      subtitle={joinDetails(t, [branch, stopText ?? estimate.plate])}
      countdown={<BusStatusLabel status={status} />}
      note={status.detail ?? status.following}
      accessibilityLabel={joinPhrases(t, [number, branch, direction, status.spokenText, stopText])}
      onPress={() =>
        navigation.push('BusRoute', {
          routeId: route.id,
          direction: estimate.direction,
          stopId: estimate.stopId,
        })
      }
    />
  );
}
