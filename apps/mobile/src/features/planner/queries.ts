import { readData, type Schemas } from '../../api/client';
import { LIVE_REFRESH_INTERVAL_MS, useApiQuery, type ApiQuery } from '../../api/useApiQuery';

export type Plan = Schemas['TripPlan'];
export type Leg = Schemas['Leg'];

/** With neither time, the trip starts now. */
export interface PlanTime {
  departAt?: string;
  arriveBy?: string;
}

export interface PlanRequest extends PlanTime {
  origin: string;
  destination: string;
}

export function getPlansKey({
  origin,
  destination,
  departAt,
  arriveBy,
}: PlanRequest): ['plans', PlanRequest] {
  return ['plans', { origin, destination, departAt, arriveBy }];
}

export function usePlansQuery(request: PlanRequest): ApiQuery<Schemas['PlanResults']> {
  const key = getPlansKey(request);
  return useApiQuery({
    key,
    load: (api) => readData(api.GET('/plans', { params: { query: key[1] } })),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
  });
}
