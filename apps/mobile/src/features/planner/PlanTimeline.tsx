import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { useAppTheme } from '../../theme/theme';
import { PlanStopRow, TransferRow } from './LegRows';
import { formatLegStop } from './planText';
import type { Plan } from './queries';
import { RideRows } from './RideRows';

interface Props {
  plan: Plan;
  onSelectRide: (ride: Schemas['LegRide'], boardingStopId: string) => void;
}

export function PlanTimeline({ plan, onSelectRide }: Props): ReactElement {
  const { t } = useTranslation();
  const streetColor = useAppTheme().colors.onSurfaceVariant;
  return (
    <Card>
      {plan.legs.map((leg, index) => {
        const { ride, stops } = leg;
        const [previous, next] = [plan.legs[index - 1], plan.legs[index + 1]];
        const color = ride?.route.colorHex ?? streetColor;
        const start = { name: formatLegStop(t, stops[0], 'start'), time: leg.departAt, color };
        const end = { name: formatLegStop(t, stops.at(-1), 'end'), time: leg.arriveAt, color };
        if (!ride) {
          return (
            <Fragment key={index}>
              {!previous && <PlanStopRow {...start} trackBelow="dotted" />}
              <TransferRow streetLeg={leg} nextLeg={next} followsRide={!!previous?.ride} />
              {!next && <PlanStopRow {...end} trackAbove="dotted" />}
            </Fragment>
          );
        }
        return (
          <Fragment key={index}>
            {previous?.ride && <TransferRow streetLeg={undefined} nextLeg={leg} followsRide />}
            <PlanStopRow
              {...start}
              trackAbove={previous && 'dotted'}
              trackBelow={color}
              boardedRide={ride}
            />
            <RideRows leg={leg} ride={ride} onPress={() => onSelectRide(ride, leg.fromId)} />
            <PlanStopRow {...end} trackAbove={color} trackBelow={next && 'dotted'} />
          </Fragment>
        );
      })}
    </Card>
  );
}
