import { sortBy } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import { describeMeal } from '@/core/matches/wording';
import { tidyLine } from '@/core/text/tidy';
import { formatDate, formatWindow } from '@/core/time/format';

export type EmailedEvent = 'matched' | 'confirmed' | 'cancelled';

const WORDS: Record<EmailedEvent, { headline: string; opening: string; advice: string }> = {
  matched: {
    headline: 'New match',
    opening: 'You have company.',
    advice: 'Open Noonish to agree on a time and a place.',
  },
  confirmed: {
    headline: 'Confirmed',
    opening: 'Everyone has accepted this plan.',
    advice: 'Open Noonish to see the plan or add it to your calendar.',
  },
  cancelled: {
    headline: 'Cancelled',
    opening: 'This match has been cancelled.',
    advice: 'If there is still time, your slot is open again and Noonish looks for someone else.',
  },
};

function describeTime({ date, meetTime, window }: Match): string {
  return `${formatDate(date)}, ${meetTime ?? formatWindow(window.startTime, window.endTime, true)}`;
}

function paragraphOf(match: Match, userId: string): string {
  const lines = [describeMeal(match, userId), describeTime(match), match.venueName ?? ''];
  return lines.map(tidyLine).join('\n').trim();
}

/** Only new matches come several to an email. */
export function writeEmail(event: EmailedEvent, matches: Match[], userId: string) {
  const { headline, opening, advice } = WORDS[event];
  const [only] = matches.length === 1 ? matches : [];
  // The dot makes the mailer encode the whole subject, so a name can't pose as an encoded word.
  const subject = only
    ? `${headline}: ${describeMeal(only, userId)} · ${formatDate(only.date)}`
    : `${matches.length} new matches on Noonish`;

  return {
    subject: tidyLine(subject),
    text: [
      opening,
      ...sortBy(matches, ['meetsAt']).map((match) => paragraphOf(match, userId)),
      advice,
      'You can turn these emails off in Noonish, under Settings and Notifications.',
    ].join('\n\n'),
  };
}
