import { Fragment, type ReactElement } from 'react';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { useAppTheme } from '../../theme/theme';
import { PlanStopRow, RideRow, TransferRow } from './LegRows';
import type { Plan } from './queries';

interface Props {
  plan: Plan;
  onSelectRide: (ride: Schemas['LegRide']) => void;
}

export function PlanTimeline({ plan, onSelectRide }: Props): ReactElement {
  const walkColor = useAppTheme().colors.onSurfaceVariant;
  return (
    <Card>
      {plan.legs.map((leg, index) => {
        const { ride, stops } = leg;
        const [previous, next] = [plan.legs[index - 1], plan.legs[index + 1]];
        if (!ride) {
          return (
            <Fragment key={index}>
              {!previous && (
                <PlanStopRow
                  stop={stops[0]}
                  time={leg.departAt}
                  color={walkColor}
                  trackBelow="dotted"
                />
              )}
              <TransferRow walk={leg} waitMin={next?.waitMin ?? 0} />
              {!next && (
                <PlanStopRow
                  stop={stops.at(-1)}
                  time={leg.arriveAt}
                  color={walkColor}
                  trackAbove="dotted"
                />
              )}
            </Fragment>
          );
        }
        const color = ride.route.colorHex;
        return (
          <Fragment key={index}>
            {previous?.ride && <TransferRow walk={undefined} waitMin={leg.waitMin} />}
            <PlanStopRow
              stop={stops[0]}
              time={leg.departAt}
              color={color}
              trackAbove={previous && 'dotted'}
              trackBelow={color}
              boardedRide={ride}
            />
            <RideRow leg={leg} ride={ride} onPress={() => onSelectRide(ride)} />
            <PlanStopRow
              stop={stops.at(-1)}
              time={leg.arriveAt}
              color={color}
              trackAbove={color}
              trackBelow={next && 'dotted'}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
