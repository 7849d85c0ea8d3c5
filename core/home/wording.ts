import { upperFirst } from 'es-toolkit';

import { describeDistance } from '@/core/geo/wording';
import { personIn, type Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import { describeMeal } from '@/core/matches/wording';

export function greetingAt(hour: number): string {
  if (hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

/** One line on a slot: whom it is with, who called it off, or else what it asks for. */
export function describeSlot(slot: Slot, matches: Match[]): string {
  const match = matches.find(({ id }) => id === slot.matchId);
  if (match) return describeMeal(match, slot.userId);

  const lost = matches.find(({ slotIds }) => slotIds.includes(slot.id));
  if (slot.state === 'open' && lost?.cancelledBy) {
    return `${personIn(lost, lost.cancelledBy).displayName} cancelled · looking again`;
  }
  return `${upperFirst(slot.kind)} for ${slot.groupSize} · within ${describeDistance(slot.radiusM)}`;
}
