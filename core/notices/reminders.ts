import { compact } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import { describeMeal, describeWhen, type Reader } from '@/core/matches/wording';
import { MINUTE } from '@/core/time/durations';

import type { Reminder } from './banner';

export const REMINDER_LEAD_MS = 15 * MINUTE;

function reminderOf(match: Match, reader: Reader, maxDelayMs: number): Reminder {
  const showsAt = match.meetsAt - REMINDER_LEAD_MS - maxDelayMs;
  const plan = compact([describeWhen(match, { ...reader, now: showsAt }), match.venueName]);
  return {
    id: `reminder/${match.id}`,
    title: describeMeal(match, reader.userId),
    // A closed app learns of no cancellation, so the reminder can't promise that the plan still holds.
    body: `${plan.join(' · ')}. Before you go, check that the plan has not changed.`,
    destination: { screen: 'Chat', matchId: match.id },
    showsAt,
  };
}

/** On a phone that may show a reminder `maxDelayMs` late, each is set that much earlier. */
export function remindersFor(matches: Match[], reader: Reader, maxDelayMs = 0): Reminder[] {
  return matches
    .filter(({ state }) => state === 'confirmed')
    .map((match) => reminderOf(match, reader, maxDelayMs))
    .filter(({ showsAt }) => showsAt > reader.now);
}
