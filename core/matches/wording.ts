import { difference, upperFirst } from 'es-toolkit';

import { namesOf, partnerNames } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { formatDay, formatTime, formatWindow } from '@/core/time/format';
import type { Instant } from '@/core/time/types';

import type { ProposalProgress } from './proposalProgress';

/** Who reads the words, when, and on which clock. */
export type Reader = { userId: string; now: Instant; is24Hour: boolean };

const SETTLED = {
  agreed: 'Everyone has accepted',
  replaced: 'Replaced by a newer proposal',
  lapsed: 'Not accepted in time',
  cancelled: 'The match was cancelled',
};

/** As "Lunch with Kim and Lee". */
export function describeMeal(match: Match, userId: string): string {
  return `${upperFirst(match.kind)} with ${partnerNames(match, userId)}`;
}

/** As "Tomorrow · 12:15", or with the shared window while no time is agreed. */
export function describeWhen(
  { date, meetTime, window }: Match,
  { now, is24Hour }: Omit<Reader, 'userId'>,
): string {
  const time = meetTime
    ? formatTime(meetTime, is24Hour)
    : formatWindow(window.startTime, window.endTime, is24Hour);
  return `${formatDay(date, now)} · ${time}`;
}

export function describeProposal(progress: ProposalProgress, match: Match, userId: string): string {
  if (progress.status !== 'open') return SETTLED[progress.status];
  const { acceptedBy } = progress;
  if (acceptedBy.length === 0) return 'Nobody has accepted yet';
  if (acceptedBy.includes(userId)) {
    return `Waiting for ${namesOf(match, difference(match.memberIds, acceptedBy))}`;
  }
  return `${namesOf(match, acceptedBy)} ${acceptedBy.length === 1 ? 'has' : 'have'} accepted`;
}
