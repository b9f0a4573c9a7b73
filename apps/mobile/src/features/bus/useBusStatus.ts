import { useTranslation } from 'react-i18next';

import { getMinutesBetween } from '../../time/time';
import { useClockValue, useCurrentMinute } from '../../time/useClockValue';
import {
  formatBusDetail,
  formatBusStatus,
  formatSpokenBusStatus,
  getBusStatus,
  getFollowingArrivalMs,
  isLiveArrival,
  type BusEstimate,
  type BusStatus,
} from './busStatus';

export interface BusStatusText extends BusStatus {
  label: string;
  detail: string | undefined;
  /** The bus after this one, where the source gives it. */
  following: string | undefined;
  spokenText: string;
}

/** An estimate's status in words. It counts down between refreshes. */
export function useBusStatus(estimate: BusEstimate | undefined): BusStatusText {
  const { t } = useTranslation();
  const minuteMs = useCurrentMinute();
  const kind = useClockValue((nowMs) => getBusStatus(estimate, nowMs).kind);
  const minutes = useClockValue((nowMs) => getBusStatus(estimate, nowMs).minutes);
  const followingMs = estimate && getFollowingArrivalMs(estimate);
  const followingMin = useClockValue((nowMs) =>
    followingMs ? getMinutesBetween(nowMs, followingMs) : 0,
  );
  const status = { kind, minutes, estimate };
  return {
    ...status,
    label: formatBusStatus(t, status, minuteMs),
    detail: formatBusDetail(t, status, minuteMs),
    following:
      isLiveArrival(status) && followingMin > 0
        ? t('bus.following', { time: t('time.minutes', { minutes: followingMin }) })
        : undefined,
    spokenText: formatSpokenBusStatus(t, status, minuteMs),
  };
}
