import type { Schemas } from '../../api/client';
import { createPersistedStore } from '../../storage/persistedStore';
import type { Endpoint } from './endpoint';

export type TransitMode = Schemas['TransitMode'];

export const TRANSIT_MODES: TransitMode[] = ['tra', 'thsr', 'metro', 'bus', 'coach', 'afr'];
export const STREET_MODES = ['walk', 'scooter', 'car'] as const;
export const WALKING_SPEEDS = ['slow', 'normal', 'fast'] as const;
export const SAVED_ENDPOINT_NAMES = ['home', 'work'] as const;

export type SavedEndpointName = (typeof SAVED_ENDPOINT_NAMES)[number];

const MAX_RECENT_COUNT = 8;

interface PlannerPreferences extends Record<SavedEndpointName, Endpoint | null> {
  recentEndpoints: Endpoint[];
  /** Exclusions are stored, so that a mode added in a later release starts included. */
  excludedModes: TransitMode[];
  firstMileMode: (typeof STREET_MODES)[number];
  lastMileMode: (typeof STREET_MODES)[number];
  walkingSpeed: (typeof WALKING_SPEEDS)[number];
}

export const usePlannerPreferences = createPersistedStore<PlannerPreferences>({
  name: 'planner',
  version: 1,
  initialState: {
    home: null,
    work: null,
    recentEndpoints: [],
    excludedModes: [],
    firstMileMode: 'walk',
    lastMileMode: 'walk',
    walkingSpeed: 'normal',
  },
});

export function addRecentEndpoint({ id, nameZh, nameEn }: Endpoint): void {
  usePlannerPreferences.setState(({ recentEndpoints }) => ({
    recentEndpoints: [
      { id, nameZh, nameEn },
      ...recentEndpoints.filter((recent) => recent.id !== id),
    ].slice(0, MAX_RECENT_COUNT),
  }));
}

export function toggleMode(mode: TransitMode): void {
  usePlannerPreferences.setState(({ excludedModes }) => ({
    excludedModes: excludedModes.includes(mode)
      ? excludedModes.filter((other) => other !== mode)
      : [...excludedModes, mode],
  }));
}
