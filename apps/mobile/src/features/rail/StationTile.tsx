import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../api/useApiQuery';
import { AppText } from '../../components/AppText';
import { CallStatusPill } from '../../components/CallStatusPill';
import { OperatorBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { getName } from '../../i18n/names';
import { formatDatedTime } from '../../time/format';
import { useCurrentMinute } from '../../time/useClockValue';
import { FavoriteTile } from '../favorites/FavoriteTile';
import type { StationTarget } from '../favorites/store';
import { MetroCountdown } from '../metro/MetroCountdown';
import { formatHeadway } from '../metro/metroServices';
import { getExpectedTime, hasCallPassed } from './calls';
import { getStationBoardOptions, listNextDepartures, type NextDeparture } from './nextDepartures';

/** A favourite station's next two trains that are running. */
export function StationTile({
  target,
  onPress,
}: {
  target: StationTarget;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FavoriteTile
      badge={<OperatorBadge operator={target.operator} />}
      title={getName(t, target)}
      query={useApiQuery(getStationBoardOptions(target.refId))}
      onPress={onPress}
    >
      {(board) => <NextTrains departures={listNextDepartures(board, target)} />}
    </FavoriteTile>
  );
}

function NextTrains({ departures }: { departures: NextDeparture[] }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  const [next, ...later] = departures.filter((departure) => !hasCallPassed(departure, nowMs));
  if (!next) return <AppText variant="secondary">{t('favorites.unavailable')}</AppText>;
  const isMetro = next.trainNo === null;
  // On a metro, a train in the other direction is of no use as "the one after it".
  const following = later.find(
    (departure) =>
      !departure.headway && (!isMetro || departure.destination.stopId === next.destination.stopId),
  );
  return (
    <>
      <NextTime departure={next} nowMs={nowMs} />
      <AppText variant="caption">
        {t('rail.trainToward', {
          train: isMetro ? next.route.shortNameEn : `${getName(t, next.route)} ${next.trainNo}`,
          name: getName(t, next.destination),
        })}
      </AppText>
      {following && (
        <AppText variant="caption">
          {t('rail.nextDeparture', { time: formatDatedTime(t, getExpectedTime(following), nowMs) })}
        </AppText>
      )}
    </>
  );
}

function NextTime({ departure, nowMs }: { departure: NextDeparture; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  if (departure.headway) {
    return (
      <AppText variant="title" color="onSurfaceVariant">
        {formatHeadway(t, departure.headway)}
      </AppText>
    );
  }
  if (departure.trainNo === null) {
    return (
      <Row wraps>
        <MetroCountdown {...departure} hasSeconds={false} />
        {!departure.estimatedTime && <CallStatusPill call={departure} />}
      </Row>
    );
  }
  return (
    <Row wraps>
      <AppText variant="time">{formatDatedTime(t, getExpectedTime(departure), nowMs)}</AppText>
      <CallStatusPill call={departure} />
    </Row>
  );
}
