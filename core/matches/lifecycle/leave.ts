import { compact, differenceBy, uniq } from 'es-toolkit';

import { hasAnswered } from '@/core/matches/silence';
import type { Match } from '@/core/model/match';
import { CANCELLATION_IDS, SYSTEM_SENDER } from '@/core/model/message';
import type { Slot, SlotEndReason } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { afterCancellation } from '@/core/slots/ban';
import { endSlot, markDue, reopenSlot } from '@/core/slots/transitions';
import { applyWeeklyLimits } from '@/core/slots/weeklyLimit';
import type { Instant } from '@/core/time/types';

import { postMessage, updateMatch, updateSlot, updateUser, type Effect } from './effects';
import { correctFirstMeetings } from './firstMeetings';

const LAST_LINES = {
  memberLeft: 'Cancelled the match',
  unanswered: 'The match ended, as not everyone answered',
  withdrawn: 'The match was cancelled',
};

type Consequences = {
  /** Why the leaver's own slot ends, or null if they get it back like the others. */
  ownSlotEnds: SlotEndReason | null;
  countsTowardsBan: boolean;
  /** Only `memberLeft` names the leaver. */
  matchEnds: keyof typeof LAST_LINES;
  /** Whether the members who never answered lose their slots. */
  endsSilentSlots?: true;
};

const CONSEQUENCES = {
  cancelled: { ownSlotEnds: 'cancelled', countsTowardsBan: true, matchEnds: 'memberLeft' },
  away: { ownSlotEnds: 'away', countsTowardsBan: true, matchEnds: 'memberLeft' },
  // To the others, a block must look like any cancellation.
  blocked: { ownSlotEnds: null, countsTowardsBan: false, matchEnds: 'memberLeft' },
  lostAccess: { ownSlotEnds: 'lostAccess', countsTowardsBan: false, matchEnds: 'withdrawn' },
  unattended: { ownSlotEnds: 'paused', countsTowardsBan: false, matchEnds: 'withdrawn' },
  // The slots that the closed day covers have been withdrawn already.
  closed: { ownSlotEnds: null, countsTowardsBan: false, matchEnds: 'withdrawn' },
  unanswered: {
    ownSlotEnds: null,
    countsTowardsBan: false,
    matchEnds: 'unanswered',
    endsSilentSlots: true,
  },
} satisfies Record<string, Consequences>;

/** One member leaves some upcoming matches, which counts as one decision. */
export type Departure = {
  /** `SYSTEM_SENDER` for a closed day, which is no member's doing. */
  leaverId: string;
  reason: keyof typeof CONSEQUENCES;
  matches: Match[];
  /** The leaver's last message to the others. */
  note?: string;
};

/** What is stored about the members of those matches. */
type Context = {
  members: User[];
  /** Their slots of this week and later. */
  slots: Slot[];
  /** Their upcoming matches that say "Meeting again". */
  reunions: Match[];
  /** The matches that any two members of those reunions share. */
  history: Match[];
  now: Instant;
};

function cancelMatch(
  { id: matchId }: Match,
  { leaverId, reason, note }: Departure,
  now: Instant,
): Effect[] {
  const endReason = CONSEQUENCES[reason].matchEnds;
  const cancelledBy = endReason === 'memberLeft' ? leaverId : null;
  return compact([
    updateMatch(matchId, { state: 'cancelled', endReason, cancelledBy, cancelledAt: now }),
    postMessage({
      id: CANCELLATION_IDS.line,
      matchId,
      senderId: cancelledBy ?? SYSTEM_SENDER,
      type: 'system',
      body: LAST_LINES[endReason],
      payload: { event: 'cancelled' },
    }),
    note &&
      postMessage({
        id: CANCELLATION_IDS.note,
        matchId,
        senderId: leaverId,
        type: 'text',
        body: note,
        payload: null,
      }),
  ]);
}

function releaseSlotsOf(
  userId: string,
  departure: Departure,
  { members, slots, now }: Context,
): Slot[] {
  const owner = members.find(({ id }) => id === userId);
  const ownSlots = slots.filter((slot) => slot.userId === userId);
  const consequences: Consequences = CONSEQUENCES[departure.reason];
  const own = userId === departure.leaverId ? consequences : undefined;
  const isSilent = departure.matches.some((match) => !hasAnswered(match, userId));
  const endReason = consequences.endsSilentSlots && isSilent ? 'unanswered' : own?.ownSlotEnds;

  const released = ownSlots
    .filter(({ matchId }) => departure.matches.some(({ id }) => id === matchId))
    .map((slot) => ({ ...slot, usesWeeklyLimit: own?.countsTowardsBan ?? false }))
    .map((slot) => (endReason ? endSlot(slot, endReason) : reopenSlot(slot, owner, ownSlots, now)));
  // The members may count as new to each other again.
  const passingOver = ownSlots.filter(
    ({ state, waitsForNew, onlyNew }) => state === 'open' && (waitsForNew || onlyNew),
  );
  return applyWeeklyLimits(
    [...released, ...passingOver.map((slot) => markDue(slot, now))],
    ownSlots,
    now,
  );
}

function countTowardsBan({ leaverId, reason }: Departure, { members, now }: Context): Effect[] {
  const leaver = members.find(({ id }) => id === leaverId);
  if (!leaver || !CONSEQUENCES[reason].countsTowardsBan) return [];
  return [updateUser(leaverId, afterCancellation(leaver, now))];
}

export function leave(departure: Departure, context: Context): Effect[] {
  const { matches } = departure;
  const memberIds = uniq(matches.flatMap((match) => match.memberIds));
  const remaining = (all: Match[]) => differenceBy(all, matches, ({ id }) => id);

  return [
    ...matches.flatMap((match) => cancelMatch(match, departure, context.now)),
    ...memberIds.flatMap((id) => releaseSlotsOf(id, departure, context)).map(updateSlot),
    ...countTowardsBan(departure, context),
    ...correctFirstMeetings(remaining(context.reunions), remaining(context.history)),
  ];
}

/** Without this, blocking and unblocking would be a way to cancel for free. */
export function countLiftedBlock(blocker: User, endedMatchIds: string[], now: Instant): Effect[] {
  const { cancellations, bannedUntil } = blocker;
  const record = endedMatchIds.reduce((before) => afterCancellation(before, now), {
    cancellations,
    bannedUntil,
  });
  return [updateUser(blocker.id, record)];
}
