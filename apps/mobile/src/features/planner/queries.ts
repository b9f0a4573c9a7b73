import { readData, type Schemas } from '../../api/client';
import type { operations } from '../../api/schema';
import { LIVE_REFRESH_INTERVAL_MS, useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import { TRANSIT_MODES, usePlannerPreferences } from './preferences';

export type Plan = Schemas['TripPlan'];
export type Leg = Schemas['Leg'];
export type PlanRequest = operations['get_plans']['parameters']['query'];

/** With none of these, the trip starts now. */
export interface PlanTime {
  departAt?: string;
  arriveBy?: string;
  lastTrip?: boolean;
}

export function getPlansKey(request: PlanRequest): ['plans', PlanRequest] {
  return ['plans', request];
}

export function usePlansQuery(request: PlanRequest): ApiQuery<Schemas['PlanResults']> {
  return useApiQuery({
    key: getPlansKey(request),
    load: (api) => readData(api.GET('/plans', { params: { query: request } })),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    keepsPreviousData: true,
  });
}

/** The request parameters that come from the rider's preferences. */
export function useRequestOptions(): Partial<PlanRequest> {
  const { excludedModes, firstMileMode, lastMileMode, walkingSpeed } = usePlannerPreferences();
  const modes = TRANSIT_MODES.filter((mode) => !excludedModes.includes(mode)).join();
  return { ...(excludedModes.length > 0 && { modes }), firstMileMode, lastMileMode, walkingSpeed };
}
