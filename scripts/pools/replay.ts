import { planGroups } from '@/core/matching/planGroups';
import type { Pool } from '@/core/matching/pool';

import type { PoolFile } from './poolFile';

/** The time of a replay, at which every slot is still ahead. */
export const REPLAY_TIME = 0;

/** A file names no time zone, so all its times are read in one. */
export function toPool({ users, slots, blocks, recentlyMet }: PoolFile): Pool {
  const usersById = new Map(users.map((user) => [user.id, user]));
  return {
    slots: slots.flatMap((slot, index) => {
      const owner = usersById.get(slot.userId);
      if (!owner) return [];
      return {
        companyId: owner.companyId,
        lat: owner.lat,
        lng: owner.lng,
        startsAt: Date.parse(`${slot.date}T${slot.startTime}Z`),
        endsAt: Date.parse(`${slot.date}T${slot.endTime}Z`),
        createdAt: index,
        seriesId: slot.id,
        revision: 0,
        isFirstDate: false,
        cutOffAt: Infinity,
        onlyNew: false,
        smallestGroup: null,
        matchesLeft: null,
        ...slot,
      };
    }),
    users: users.map((user) => ({
      leftOutAt: null,
      email: user.id,
      avoidedAddresses: [],
      ...user,
    })),
    blocks,
    meetings: recentlyMet.map((memberIds) => ({ memberIds })),
    cancellations: [],
  };
}

/** Runs the production matcher on a pool file, and times it. */
export function replay(file: PoolFile): { groups: string[][]; ms: number } {
  const start = performance.now();
  const groups = planGroups(toPool(file), REPLAY_TIME).map((group) =>
    group.map(({ slot }) => slot.id),
  );
  return { groups, ms: performance.now() - start };
}
