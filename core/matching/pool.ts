import { compact, memoize } from 'es-toolkit';

import type { Block } from '@/core/model/block';
import type { Match } from '@/core/model/match';
import type { Slot, SlotSettings } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { teamKey } from '@/core/profile/teamKey';
import { nameKey } from '@/core/text/tidy';
import type { CalendarDate } from '@/core/time/types';

export type PoolSlot = Omit<SlotSettings, 'startTime' | 'endTime'> &
  Pick<
    Slot,
    'id' | 'userId' | 'companyId' | 'date' | 'startsAt' | 'endsAt' | 'lat' | 'lng' | 'createdAt'
  >;

type PoolUser = Pick<User, 'id' | 'companyId' | 'team' | 'tags' | 'leftOutAt'>;

/** Open slots, with all that the matcher needs to know about their owners. */
export type Pool = {
  slots: PoolSlot[];
  users: PoolUser[];
  blocks: Pick<Block, 'blockerId' | 'blockedId'>[];
  /** The matches that count as having met. */
  meetings: { memberIds: string[] }[];
  cancellations: Pick<Match, 'date' | 'memberIds' | 'cancelledBy'>[];
};

export type Member = Pick<User, 'id' | 'companyId' | 'leftOutAt'> & {
  teamKey: string;
  tagKeys: string[];
  blocked: Member[];
  met: Member[];
  /** Whom this member has cancelled on, and for which date. */
  cancelledOn: { memberIds: string[]; date: CalendarDate }[];
};

/** A slot with its owner. All the slots of one owner share one `Member`. */
export type Candidate = { slot: PoolSlot; member: Member };

/** A slot whose owner is not among the pool's users is left out. */
export function candidatesIn({ slots, users, blocks, meetings, cancellations }: Pool): Candidate[] {
  const keyOf = memoize(nameKey);
  const keyOfTeam = memoize(teamKey);
  const members = new Map<string, Member>();
  for (const { id, companyId, leftOutAt, team, tags } of users) {
    members.set(id, {
      id,
      companyId,
      leftOutAt,
      teamKey: keyOfTeam(team),
      tagKeys: tags.map((tag) => keyOf(tag)),
      blocked: [],
      met: [],
      cancelledOn: [],
    });
  }
  for (const { blockerId, blockedId } of blocks) {
    const blocked = members.get(blockedId);
    if (blocked) members.get(blockerId)?.blocked.push(blocked);
  }
  for (const { cancelledBy, memberIds, date } of cancellations) {
    if (cancelledBy) members.get(cancelledBy)?.cancelledOn.push({ memberIds, date });
  }
  for (const { memberIds } of meetings) {
    recordMeeting(compact(memberIds.map((id) => members.get(id))));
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

/** Equal for slots of one date, kind and size, which alone can form a group. It sorts by date. */
export function mealOf({
  date,
  kind,
  groupSize,
}: Pick<Slot, 'date' | 'kind' | 'groupSize'>): string {
  return `${date} ${kind} ${groupSize}`;
}
