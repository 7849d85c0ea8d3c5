import { upperFirst } from 'es-toolkit';

import { describeDistance } from '@/core/geo/wording';
import { personIn, type Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import { describeMeal } from '@/core/matches/wording';

export function greetingAt(hour: number): string {
  if (hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

/** One line on a slot: whom it is with, who cancelled, or else what it asks for. */
export function describeSlot(slot: Slot, matches: Match[]): string {
  const match = matches.find(({ id }) => id === slot.matchId);
  if (match) return describeMeal(match, slot.userId);

  const lost = matches.find(({ slotIds }) => slotIds.includes(slot.id));
  if (slot.state === 'open' && lost) {
    const who = lost.cancelledBy ? personIn(lost, lost.cancelledBy).displayName : 'Match';
    return `${who} cancelled · looking again`;
  }
  if (slot.endReason === 'overlap') return 'Overlapped another slot in your new time zone';
  return `${upperFirst(slot.kind)} for ${slot.groupSize} · within ${describeDistance(slot.radiusM)}`;
}
