import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { StopTimelineRow } from '../../components/StopTimeline';
import { getName, joinPhrases } from '../../i18n/names';
import { useAppTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatClockTime } from '../../time/time';
import { getModeIcon } from '../history/modeIcons';
import { locateRider, type LegForecast } from './forecast';
import { getStopKey, type Progress } from './progress';

const PASSED_STOP_COUNT = 2;

interface Props {
  current: LegForecast;
  progress: Progress;
  colorHex: string;
  nowMs: number;
}

/** The current ride's remaining stops, after the last few that it has passed. */
export function RideStops({ current, progress, colorHex, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { leg, legIndex, offsetMs } = current;
  const { stopIndex, fraction } = locateRider(current, nowMs);
  const isAtStop = fraction === 0;
  const vehicleIndex = isAtStop ? stopIndex : stopIndex + 1;
  const getTrackColor = (index: number): string =>
    index < vehicleIndex ? colors.outlineVariant : colorHex;
  return (
    <Card style={{ paddingVertical: SPACING.xs }}>
      {leg.stops.map((stop, index) => {
        if (index < vehicleIndex - PASSED_STOP_COUNT) return null;
        const hasPassed = index < vehicleIndex;
        const isLast = index === leg.stops.length - 1;
        const color = hasPassed ? 'onSurfaceVariant' : 'onSurface';
        const time = formatClockTime(
          progress.measuredTimesMs[getStopKey(legIndex, index)] ??
            (index === 0 ? stop.departAtMs : stop.arriveAtMs) + offsetMs,
        );
        const name = getName(t, stop);
        return (
          <StopTimelineRow
            key={index}
            leading={
              <AppText variant="title" color={color}>
                {time}
              </AppText>
            }
            trackAbove={index > 0 ? getTrackColor(isAtStop ? index - 1 : index) : undefined}
            trackBelow={isLast ? undefined : getTrackColor(index)}
            nodeColor={getTrackColor(index)}
            vehicle={index === vehicleIndex ? { icon: getModeIcon(leg.mode), isAtStop } : undefined}
            isHighlighted={isLast}
            accessibilityLabel={joinPhrases(t, [
              name,
              time,
              hasPassed && t('tracking.passed'),
              isLast && t('tracking.getOff'),
            ])}
          >
            <Row isSpread wraps>
              <AppText variant={hasPassed ? 'body' : 'title'} color={color}>
                {name}
              </AppText>
              {isLast && <StatusPill label={t('tracking.getOff')} tone="arriving" />}
            </Row>
          </StopTimelineRow>
        );
      })}
    </Card>
  );
}
