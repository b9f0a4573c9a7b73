import type { Schemas } from '../../api/client';

type Operator = Schemas['Operator'];

export const METRO_OPERATORS: Operator[] = [
  'TRTC',
  'NTMC',
  'TYMC',
  'TMRT',
  'KRTC',
  'LRT_KAOHSIUNG',
  'LRT_DANHAI',
  'LRT_ANKENG',
];

/** Systems that riders use as one network. */
const SHARED_MAPS: Operator[][] = [
  ['TRTC', 'NTMC'],
  ['KRTC', 'LRT_KAOHSIUNG'],
];

export function isMetroOperator(operator: Operator): boolean {
  return METRO_OPERATORS.includes(operator);
}

/** The systems drawn on `operator`'s metro map, starting with itself. */
export function listMapOperators(operator: Operator): Operator[] {
  const shared = SHARED_MAPS.find((operators) => operators.includes(operator)) ?? [];
  return [...new Set([operator, ...shared])];
}
