import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CallStatusPill } from '../../components/CallStatusPill';
import { OperatorBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { getName } from '../../i18n/names';
import { formatDatedTime } from '../../time/format';
import { useCurrentMinute } from '../../time/useClockValue';
import { FavoriteTile } from '../favorites/FavoriteTile';
import type { StationTarget } from '../favorites/store';
import { getExpectedTime, listUpcoming } from './calls';
import { useBoardQuery } from './queries';

/** A favourite station's next two trains that are running. */
export function StationTile({
  target,
  onPress,
}: {
  target: StationTarget;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinute();
  return (
    <FavoriteTile
      badge={<OperatorBadge operator={target.operator} />}
      title={getName(t, target)}
      query={useBoardQuery(target.refId)}
      onPress={onPress}
    >
      {({ departures }) => {
        const [next, following] = listUpcoming(departures, target.direction, nowMs).filter(
          ({ status }) => status !== 'cancelled',
        );
        if (!next) return <AppText variant="secondary">{t('favorites.unavailable')}</AppText>;
        return (
          <>
            <Row wraps>
              <AppText variant="time">{formatDatedTime(t, getExpectedTime(next), nowMs)}</AppText>
              <CallStatusPill call={next} />
            </Row>
            <AppText variant="caption">
              {t('rail.trainToward', {
                train: `${getName(t, next.route)} ${next.trainNo}`,
                name: getName(t, next.destination),
              })}
            </AppText>
            {following && (
              <AppText variant="caption">
                {t('rail.nextDeparture', {
                  time: formatDatedTime(t, getExpectedTime(following), nowMs),
                })}
              </AppText>
            )}
          </>
        );
      }}
    </FavoriteTile>
  );
}
