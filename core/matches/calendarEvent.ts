import type { Match } from '@/core/model/match';
import type { Kind } from '@/core/model/slot';
import { HOUR, MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import { describeMeal } from './wording';

export type CalendarEvent = { title: string; location: string; startsAt: Instant; endsAt: Instant };

const USUAL_LENGTH: Record<Kind, number> = { lunch: HOUR, coffee: 30 * MINUTE };

export function calendarEventOf(match: Match, userId: string): CalendarEvent {
  return {
    title: describeMeal(match, userId),
    location: match.venueName ?? '',
    startsAt: match.meetsAt,
    endsAt: Math.min(match.meetsAt + USUAL_LENGTH[match.kind], match.window.endsAt),
  };
}
