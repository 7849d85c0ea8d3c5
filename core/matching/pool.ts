import { compact, memoize } from 'es-toolkit';

import type { Block } from '@/core/model/block';
import type { Match } from '@/core/model/match';
import type { Slot, SlotSettings } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { teamKey } from '@/core/profile/teamKey';
import { nameKey } from '@/core/text/tidy';
import type { CalendarDate } from '@/core/time/types';

export type PoolSlot = Omit<SlotSettings, 'startTime' | 'endTime' | 'perWeek' | 'placeId'> &
  Pick<Slot, 'id' | 'userId' | 'companyId' | 'seriesId' | 'revision' | 'createdAt'> &
  Pick<Slot, 'date' | 'isFirstDate' | 'cutOffAt' | 'startsAt' | 'endsAt'> &
  Pick<Slot, 'lat' | 'lng' | 'matchesLeft'>;

type PoolUser = Pick<
  User,
  'id' | 'companyId' | 'team' | 'tags' | 'leftOutAt' | 'email' | 'avoidedAddresses'
>;

/** Open slots, with all that the matcher needs to know about their owners. */
export type Pool = {
  slots: PoolSlot[];
  users: PoolUser[];
  blocks: Pick<Block, 'blockerId' | 'blockedId'>[];
  /** The matches that count as having met. */
  meetings: { memberIds: string[] }[];
  cancellations: Pick<Match, 'date' | 'memberIds' | 'cancelledBy'>[];
  /** If given, the blocks and matches are complete only for these users. */
  historyOf?: Set<string>;
};

export type Member = Omit<PoolUser, 'team' | 'tags'> & {
  teamKey: string;
  tagKeys: string[];
  blocked: Member[];
  /** Once for each match that they share. */
  met: Member[];
  /** Whom this member has cancelled on, or who has cancelled on them. */
  cancelledWith: { member: Member; date: CalendarDate }[];
  isHistoryKnown: boolean;
};

/** A slot with its owner. All the slots of one owner share one `Member`. */
export type Candidate = { slot: PoolSlot; member: Member };

/** A slot whose owner is not among the pool's users is left out. */
export function candidatesIn(pool: Pool): Candidate[] {
  const { slots, users, blocks, meetings, cancellations, historyOf } = pool;
  const keyOf = memoize(nameKey);
  const keyOfTeam = memoize(teamKey);
  const members = new Map<string, Member>();
  for (const { id, companyId, leftOutAt, email, avoidedAddresses, team, tags } of users) {
    members.set(id, {
      id,
      companyId,
      leftOutAt,
      email,
      avoidedAddresses,
      teamKey: keyOfTeam(team),
      tagKeys: tags.map((tag) => keyOf(tag)),
      blocked: [],
      met: [],
      cancelledWith: [],
      isHistoryKnown: historyOf?.has(id) ?? true,
    });
  }
  for (const { blockerId, blockedId } of blocks) {
    const blocked = members.get(blockedId);
    if (blocked) members.get(blockerId)?.blocked.push(blocked);
  }
  const membersOf = (ids: string[]) => compact(ids.map((id) => members.get(id)));
  for (const { memberIds } of meetings) recordMeeting(membersOf(memberIds));
  for (const { cancelledBy, memberIds, date } of cancellations) {
    const leaver = cancelledBy && members.get(cancelledBy);
    if (leaver) recordCancellation(leaver, membersOf(memberIds), date);
  }

  return slots.flatMap((slot) => {
    const member = members.get(slot.userId);
    return member ? { slot, member } : [];
  });
}

export function recordMeeting(members: Member[]): void {
  for (const member of members) {
    for (const other of members) if (other !== member) member.met.push(other);
  }
}

function recordCancellation(leaver: Member, members: Member[], date: CalendarDate): void {
  for (const member of members.filter((other) => other !== leaver)) {
    leaver.cancelledWith.push({ member, date });
    member.cancelledWith.push({ member: leaver, date });
  }
}

/** Equal for slots of one date and kind, which alone can form a group. It sorts by date. */
export function mealOf({ date, kind }: Pick<Slot, 'date' | 'kind'>): string {
  return `${date} ${kind}`;
}
