import { compact, upperFirst } from 'es-toolkit';

import { describeState, partnerNames } from '@/core/chat/wording';
import { describeDistance } from '@/core/geo/wording';
import { describeMeal, type Reader } from '@/core/matches/wording';
import { isResting } from '@/core/matching/rules';
import { personIn, type Match } from '@/core/model/match';
import type { Slot, SlotEndReason } from '@/core/model/slot';
import { describeWait } from '@/core/slots/wording';
import { countOf } from '@/core/text/countOf';
import { formatDate } from '@/core/time/format';

const ENDINGS: Partial<Record<SlotEndReason, string>> = {
  overlap: 'It overlapped another of your slots',
  unanswered: 'You did not answer its match',
  closed: 'Your workplace is closed that day',
};

export function greetingAt(hour: number): string {
  if (hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function describeProgress(slot: Slot, matches: Match[], { now, is24Hour }: Reader) {
  const match = matches.find(({ id }) => id === slot.matchId);
  if (slot.endReason) return ENDINGS[slot.endReason];
  if (match) return describeState(match, now).label;

  const lost = matches.find(({ slotIds }) => slotIds.includes(slot.id));
  const wait = describeWait(slot, now, is24Hour);
  if (!lost) return wait;
  const who = lost.cancelledBy ? personIn(lost, lost.cancelledBy).displayName : 'Match';
  return `${who} cancelled · ${wait ?? 'Looking again'}`;
}

/** Two lines on a slot: whom it is with or what it asks for, and how far it has come. */
export function describeSlot(slot: Slot, matches: Match[], reader: Reader) {
  const match = matches.find(({ id }) => id === slot.matchId);
  const parts = match
    ? [describeMeal(match, slot.userId), slot.place?.name]
    : [
        `${upperFirst(slot.kind)} for ${slot.groupSize}`,
        slot.place?.name ?? `within ${describeDistance(slot.radiusM)}`,
      ];
  return { summary: compact(parts).join(' · '), progress: describeProgress(slot, matches, reader) };
}

/** What has become of a post's slots, as "Matched with Lee on Tue 12 Jan; 3 dates are still open." */
export function describePost(slots: Slot[], matches: Match[], userId: string): string {
  const [first, ...more] = compact(
    slots.map((slot) => matches.find(({ id }) => id === slot.matchId)),
  );
  const open = slots.filter((slot) => slot.state === 'open' && !isResting(slot));
  const resting = slots.filter((slot) => slot.state === 'open' && isResting(slot));
  const datesAre = (some: Slot[]) => countOf(some.length, 'date is', 'dates are');
  const whom = open.some(({ waitsForNew }) => waitsForNew) ? 'someone new' : 'a match';
  const andMore =
    more.length > 0
      ? `, with ${countOf(more.length, 'more match', 'more matches')} after that`
      : '';

  const parts = compact([
    first && `Matched with ${partnerNames(first, userId)} on ${formatDate(first.date)}${andMore}`,
    open.length > 0 && `${datesAre(open)} looking for ${whom}`,
    resting.length > 0 && `${datesAre(resting)} resting`,
  ]);
  return `${parts.join('; ')}.`;
}
