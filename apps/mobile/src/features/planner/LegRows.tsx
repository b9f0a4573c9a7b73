import type { TFunction } from 'i18next';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { CallStatusPill } from '../../components/CallStatusPill';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { StopTimelineRow } from '../../components/StopTimeline';
import { formatDistance } from '../../geo/distance';
import { joinDetails } from '../../i18n/names';
import { formatDuration, formatRange } from '../../time/format';
import { formatClockTime } from '../../time/time';
import { getStreetModeIcon } from './modeIcons';
import { formatStreetLeg } from './planText';
import type { Leg } from './queries';
import { getTransferRisk } from './transferRisk';

interface StopProps {
  name: string;
  time: string;
  color: string;
  trackAbove?: string;
  trackBelow?: string;
  boardedRide?: Schemas['LegRide'];
}

export function PlanStopRow({
  name,
  time,
  color,
  boardedRide,
  ...tracks
}: StopProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StopTimelineRow
      leading={<AppText variant="title">{formatClockTime(time)}</AppText>}
      nodeColor={color}
      {...tracks}
    >
      <Row isSpread wraps>
        <AppText variant="title">{name}</AppText>
        {boardedRide?.headwayMin && boardedRide.status === 'scheduled' ? (
          <StatusPill tone="neutral" label={formatHeadway(t, boardedRide.headwayMin)} />
        ) : (
          boardedRide && <CallStatusPill call={boardedRide} />
        )}
      </Row>
    </StopTimelineRow>
  );
}

function formatHeadway(t: TFunction, { min, max }: Schemas['HeadwayRange']): string {
  return t('planner.headway', { minutes: formatRange(min, max) });
}

interface TransferProps {
  streetLeg: Leg | undefined;
  nextLeg: Leg | undefined;
  followsRide: boolean;
}

/** The walk or drive, if any, and the wait before the next ride. */
export function TransferRow({ streetLeg, nextLeg, followsRide }: TransferProps): ReactElement {
  const { t } = useTranslation();
  const waitMin = nextLeg?.waitMin ?? 0;
  const risk = followsRide && nextLeg?.ride ? getTransferRisk(waitMin) : 'safe';
  const text = joinDetails(t, [
    streetLeg && formatStreetLeg(t, streetLeg),
    !!streetLeg?.distanceM &&
      t('planner.approximately', { value: formatDistance(t, streetLeg.distanceM) }),
    (waitMin > 0 || !streetLeg) &&
      t('planner.wait', { duration: formatDuration(t, Math.max(waitMin, 0)) }),
  ]);
  return (
    <StopTimelineRow trackAbove="dotted" trackBelow="dotted">
      <Row>
        <Icon
          icon={streetLeg ? getStreetModeIcon(streetLeg.mode) : Hourglass}
          size={14}
          color="onSurfaceVariant"
        />
        <Row wraps style={styles.fill}>
          <AppText variant="secondary">{text}</AppText>
          {risk !== 'safe' && (
            <StatusPill
              tone={risk === 'tight' ? 'warning' : 'error'}
              label={t(`planner.risks.${risk}`)}
            />
          )}
        </Row>
      </Row>
    </StopTimelineRow>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
