import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CountdownText } from '../../components/CountdownText';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails, joinPhrases, pickText } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { formatClockTime, getMinutesBetween } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { formatHeadway } from '../bus/busStatus';
import { CountdownRow } from '../bus/CountdownRow';
import type { NearbyTrainItem } from './nearbyItems';

export function NearbyTrainRow({ item }: { item: NearbyTrainItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { station, train, following } = item;
  const { route, departureTime, isLive } = train;
  const minutes = useClockValue((nowMs) => getMinutesBetween(nowMs, departureTime));
  const title = t('common.toward', { name: getName(t, train.destination) });
  const stationText = joinDetails(t, [getName(t, station), formatDistance(t, station.distanceM)]);
  const headway =
    train.headway &&
    formatHeadway(t, {
      minHeadwayMin: train.headway.minMinutes,
      maxHeadwayMin: train.headway.maxMinutes,
    });
  const followingText =
    following && t('bus.following', { time: formatClockTime(following.departureTime) });
  return (
    <CountdownRow
      badge={{ label: pickText(t, route.shortNameZh, route.shortNameEn), colorHex: route.colorHex }}
      title={title}
      subtitle={stationText}
      countdown={
        isLive ? (
          <CountdownText time={departureTime} isLive />
        ) : (
          <AppText variant={headway ? 'label' : 'header'} color="onSurfaceVariant">
            {headway ?? formatClockTime(departureTime)}
          </AppText>
        )
      }
      note={isLive ? followingText : t('status.scheduled')}
      accessibilityLabel={joinPhrases(t, [
        getName(t, route),
        title,
        headway ?? (minutes > 0 ? t('time.inMinutes', { count: minutes }) : t('time.now')),
        t(isLive ? 'status.live' : 'status.scheduled'),
        stationText,
      ])}
      onPress={() => navigation.navigate('RailBoard', { stopId: station.stopId })}
    />
  );
}
