/** Which of two stacked roads the driver is on. GPS altitude is too coarse to tell. */
import { MAX_MATCH_DISTANCE_M, type RoadLevel, type RoadMatches } from './roadMatching';

const WINDOW_FIX_COUNT = 10;
// Summed over the window: on average 8 m nearer to one level than to the other.
const DECISIVE_EVIDENCE_M = 80;
const QUESTION_FIX_COUNT = 5;
const MAX_EVIDENCE_ACCURACY_M = 25;
const EXIT_DISTANCE_M = 250;
// A track that stays on the other road for this long took a ramp unnoticed; drift is shorter.
const MAX_CONTRADICTED_DISTANCE_M = 3000;

export interface LevelState {
  /** Null off the freeways, and until the track is decisive. */
  level: RoadLevel | null;
  /** The track fits both levels, so the driver should be asked. */
  isAmbiguous: boolean;
  /** For each recent fix, how much nearer it was to the elevated road than to the surface one. */
  evidenceM: number[];
  /** Distance driven since any carriageway matched. */
  unmatchedM: number;
  /** Distance for which the track has pointed to the other level. */
  contradictedM: number;
}

export interface LevelObservation {
  matches: RoadMatches;
  accuracyM: number | null;
  drivenM: number;
  isAtRamp: boolean;
}

export const INITIAL_LEVEL_STATE: LevelState = {
  level: null,
  isAmbiguous: false,
  evidenceM: [],
  unmatchedM: 0,
  contradictedM: 0,
};

export function updateLevel(state: LevelState, observation: LevelObservation): LevelState {
  const { matches, drivenM, isAtRamp } = observation;
  if (!matches.elevated && !matches.surface) {
    const unmatchedM = state.unmatchedM + drivenM;
    return unmatchedM > EXIT_DISTANCE_M ? INITIAL_LEVEL_STATE : { ...state, unmatchedM };
  }
  const evidenceM = [...state.evidenceM, measureEvidenceM(observation)].slice(-WINDOW_FIX_COUNT);
  const trackLevel = decideLevel(evidenceM);
  const contradictedM =
    trackLevel && trackLevel !== state.level ? state.contradictedM + drivenM : 0;
  const canChange = state.level === null || isAtRamp || contradictedM > MAX_CONTRADICTED_DISTANCE_M;
  const level = canChange ? (trackLevel ?? state.level) : state.level;
  const fitsBoth = Boolean(matches.elevated && matches.surface);
  const isAmbiguous =
    level === null && (state.isAmbiguous || (fitsBoth && evidenceM.length >= QUESTION_FIX_COUNT));
  return { level, isAmbiguous, evidenceM, unmatchedM: 0, contradictedM };
}

function measureEvidenceM({ matches: { elevated, surface }, accuracyM }: LevelObservation): number {
  if (elevated && surface && (accuracyM ?? 0) > MAX_EVIDENCE_ACCURACY_M) return 0;
  return (
    (surface?.distanceM ?? MAX_MATCH_DISTANCE_M) - (elevated?.distanceM ?? MAX_MATCH_DISTANCE_M)
  );
}

function decideLevel(evidenceM: number[]): RoadLevel | null {
  const totalM = evidenceM.reduce((sum, value) => sum + value, 0);
  if (Math.abs(totalM) < DECISIVE_EVIDENCE_M) return null;
  return totalM > 0 ? 'elevated' : 'surface';
}
