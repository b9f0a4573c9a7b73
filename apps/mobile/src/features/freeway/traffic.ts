import type { Schemas } from '../../api/client';
import type { Tone } from '../../theme/tokens';

// The Freeway Bureau's own boundaries.
const MIN_CLEAR_SPEED_KMH = 80;
const MIN_SLOW_SPEED_KMH = 40;

export type Segment = Schemas['FreewaySegment'];

export const CONGESTION_TONES = {
  clear: 'success',
  slow: 'warning',
  jammed: 'error',
  closed: 'error',
  unknown: 'neutral',
} as const satisfies Record<string, Tone>;

export type Congestion = keyof typeof CONGESTION_TONES;

export function getCongestion(reading: {
  speedKmh: number | null;
  isClosed?: boolean;
}): Congestion {
  if (reading.isClosed) return 'closed';
  if (reading.speedKmh === null) return 'unknown';
  if (reading.speedKmh >= MIN_CLEAR_SPEED_KMH) return 'clear';
  return reading.speedKmh >= MIN_SLOW_SPEED_KMH ? 'slow' : 'jammed';
}

export function sumLengthKm(segments: Segment[]): number {
  return segments.reduce((sum, { startKm, endKm }) => sum + Math.abs(endKm - startKm), 0);
}

export type TravelTime =
  | { status: 'closed' | 'unknown' }
  /** `estimatedCount` segments had no data and count at the others' mean speed. */
  | { status: 'known'; durationMin: number; estimatedCount: number };

export function estimateTravelTime(segments: Segment[]): TravelTime {
  if (segments.some(({ isClosed }) => isClosed)) return { status: 'closed' };
  const measured = segments.filter(({ travelTimeSec }) => travelTimeSec !== null);
  const measuredKm = sumLengthKm(measured);
  if (measuredKm === 0) return { status: 'unknown' };
  const measuredSec = measured.reduce((sum, { travelTimeSec }) => sum + (travelTimeSec ?? 0), 0);
  return {
    status: 'known',
    durationMin: Math.max(Math.round(((measuredSec / measuredKm) * sumLengthKm(segments)) / 60), 1),
    estimatedCount: segments.length - measured.length,
  };
}

/** Such as `23.4K`, as on the roadside markers. */
export function formatMarker(km: number): string {
  return `${Number(km.toFixed(1))}K`;
}

export function formatSegmentName({ startName, endName }: Segment): string {
  return `${startName} → ${endName}`;
}
