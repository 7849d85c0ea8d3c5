import type { Position } from '@/core/geo/position';

/** After `denied` the phone may ask again. After `blocked` only its settings can allow it. */
export type AccessProblem = 'denied' | 'blocked' | 'servicesOff' | 'approximate';
export type Access = 'granted' | AccessProblem;
export type LocationProblem = AccessProblem | 'noFix' | 'poorFix';

/** What the phone measured. `accuracyM` is null where it doesn't say. */
export type Fix = { position: Position; accuracyM: number | null };

/** `near` is too rough for a location, but good enough to open a map on. */
export type Miss = { problem: LocationProblem; near?: Position };
export type Located = { position: Position } | Miss;

const WORST_ACCURACY_M = 150;

export function checkAccuracy(fix: Fix | null): Located {
  if (!fix) return { problem: 'noFix' };
  const { position, accuracyM } = fix;
  const isPrecise = accuracyM !== null && accuracyM <= WORST_ACCURACY_M;
  return isPrecise ? { position } : { problem: 'poorFix', near: position };
}

export function needsSettings(problem: LocationProblem): boolean {
  return problem === 'blocked' || problem === 'servicesOff' || problem === 'approximate';
}
