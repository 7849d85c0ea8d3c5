import { difference, upperFirst } from 'es-toolkit';

import { firstNamesOf, partnerNames } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { formatDay, formatTime, formatWindow } from '@/core/time/format';
import type { Instant } from '@/core/time/types';

import type { ProposalProgress } from './proposalProgress';

/** Who reads the words, when, and on which clock. */
export type Reader = { userId: string; now: Instant; is24Hour: boolean };

const SETTLED = {
  agreed: 'Everyone has accepted',
  replaced: 'No longer proposed',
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

export function describeAcceptances(acceptedBy: string[], match: Match, userId: string): string {
  if (acceptedBy.length === 0) return 'Nobody has accepted yet';
  if (acceptedBy.includes(userId)) {
    return `Waiting for ${firstNamesOf(match, difference(match.memberIds, acceptedBy))}`;
  }
  return `${firstNamesOf(match, acceptedBy)} ${acceptedBy.length === 1 ? 'has' : 'have'} accepted`;
}

export function describeProposal(progress: ProposalProgress, match: Match, userId: string): string {
  return progress.status === 'open'
    ? describeAcceptances(progress.acceptedBy, match, userId)
    : SETTLED[progress.status];
}
