import { round } from 'es-toolkit';

const WALKED_M_PER_MINUTE = 80;

/** Such as "480 m" or "1.25 km": to ten metres, as no position here is more exact. */
export function describeDistance(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  if (rounded < 1000) return `${rounded}\u00a0m`;
  const isQuarter = rounded % 250 === 0;
  return `${round(rounded / 1000, isQuarter ? 2 : 1)}\u00a0km`;
}

export function walkingMinutes(metres: number): number {
  return Math.max(1, Math.round(metres / WALKED_M_PER_MINUTE));
}
