import { readData, type Schemas } from '../../api/client';
import { useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import { toMs } from '../../time/time';
import { useCurrentMinute } from '../../time/useClockValue';

const REFRESH_INTERVAL_MS = 60_000;

export function useAlertsQuery(): ApiQuery<Schemas['AlertList']> {
  return useApiQuery({
    key: ['alerts'],
    load: (api) => readData(api.GET('/alerts')),
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    isPersisted: true,
  });
}

/** A cached response can hold alerts that have ended since. */
export function useActiveAlerts(): Schemas['Alert'][] {
  const minuteMs = useCurrentMinute();
  const alerts = useAlertsQuery().data?.alerts ?? [];
  return alerts.filter((alert) => alert.end === null || toMs(alert.end) > minuteMs);
}
