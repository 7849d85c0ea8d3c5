import { isSubset, maxBy } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import type { Slot, SlotSettings } from '@/core/model/slot';
import { settingsOf } from '@/core/slots/draft';
import type { Instant } from '@/core/time/types';

import { agreedPlace, timesOnOffer } from './plan';
import { afterProposingPlace, afterProposingTime } from './proposals';
import { afterAnswering, silentIdsOf } from './silence';

/** The settings with which a reopened slot fits those who are left of its cancelled group. */
export function settingsWithoutLeavers(match: Match, slot: Slot): SlotSettings | null {
  const leavers = match.endReason === 'unanswered' ? silentIdsOf(match).length : 1;
  const groupSize = match.memberIds.length - leavers;
  const isLeft = match.state === 'cancelled' && match.cancelledBy !== slot.userId;
  if (!isLeft || slot.state !== 'open' || groupSize < 2 || slot.groupSize <= groupSize) return null;

  const takesFewer = slot.smallestGroup !== null && slot.smallestGroup < groupSize;
  return { ...settingsOf(slot), groupSize, smallestGroup: takesFewer ? slot.smallestGroup : null };
}

/** A new match of those who are left of a cancelled group starts with what they had agreed on. */
export function withEarlierPlan(match: Match, cancelled: Match[], now: Instant): Match {
  const groups = cancelled.filter(
    ({ date, kind, memberIds }) =>
      date === match.date &&
      kind === match.kind &&
      memberIds.length > match.memberIds.length &&
      isSubset(memberIds, match.memberIds),
  );
  const earlier = maxBy(groups, ({ createdAt }) => createdAt);
  const time = timesOnOffer(match, now).find((offered) => offered === earlier?.meetTime);
  const place = earlier && agreedPlace(earlier);
  if (!time && !place) return match;

  let agreed = match;
  for (const userId of match.memberIds) {
    agreed = afterAnswering(agreed, userId, now);
    if (time)
      agreed = afterProposingTime(agreed, time, { userId, now, proposalId: 'earlier_time' });
    if (place)
      agreed = afterProposingPlace(agreed, place, { userId, now, proposalId: 'earlier_place' });
  }
  return agreed;
}
