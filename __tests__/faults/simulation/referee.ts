// The matching rules a second time. It imports no logic, so that it can't share a mistake with them.

import type { Block } from '@/core/model/block';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';

export type World = {
  now: number;
  users: Record<string, User>;
  slots: Slot[];
  matches: Match[];
  blocks: Block[];
};

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

function metresBetween(a: User, b: User): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(a.lng - b.lng);
  return 2 * 6_371_000 * Math.asin(Math.sqrt(haversine(a.lat - b.lat) + across));
}

function sharedMinutes(group: Slot[], now: number): number {
  const nextQuarter = Math.ceil(now / (15 * MINUTE)) * 15 * MINUTE;
  const start = Math.max(nextQuarter, ...group.map(({ startsAt }) => startsAt));
  return (Math.min(...group.map(({ endsAt }) => endsAt)) - start) / MINUTE;
}

function haveMet({ matches, now }: World, userIds: string[]): boolean {
  return matches.some(
    ({ state, meetsAt, memberIds }) =>
      state !== 'cancelled' &&
      meetsAt > now - 30 * DAY &&
      userIds.every((id) => memberIds.includes(id)),
  );
}

const teamOf = ({ companyId, team }: User) => `${companyId} ${team.trim().toLowerCase()}`;

function objectionToPair(world: World, a: Slot, b: Slot): string | undefined {
  const ids = [a.userId, b.userId];
  const [one, other] = ids.map((id) => world.users[id]);
  const isWaiting = (slot: Slot) => slot.waitsForNew && slot.startsAt - world.now > DAY;
  const isBetween = (block: Block) =>
    ids.includes(block.blockerId) && ids.includes(block.blockedId);
  const wasLeftThatDay = ({ date, cancelledBy, memberIds }: Match) =>
    date === a.date && ids.includes(cancelledBy) && ids.every((id) => memberIds.includes(id));

  if (a.date !== b.date || a.kind !== b.kind) return 'different meals';
  if (one?.status !== 'active' || other?.status !== 'active') return 'no access';
  if (teamOf(one) === teamOf(other)) return 'one team';
  if (one.companyId !== other.companyId && [a.target, b.target].includes('company')) {
    return 'another company';
  }
  if (metresBetween(one, other) > Math.min(a.radiusM, b.radiusM)) return 'too far';
  if (world.blocks.some(isBetween)) return 'a block';
  if (world.matches.some(wasLeftThatDay)) return 'a cancellation';
  if ([a, b].some(isWaiting) && haveMet(world, ids)) return 'not new';
  return undefined;
}

/** Why these slots can't form a group, full or not. */
export function objectionTo(world: World, group: Slot[]): string | undefined {
  const needed = group[0].kind === 'lunch' ? 30 : 15;
  if (sharedMinutes(group, world.now) < needed) return 'too little time';
  return group
    .flatMap((a, index) => group.slice(index + 1).map((b) => objectionToPair(world, a, b)))
    .find(Boolean);
}

/** A full group among slots that ask for one size, found by trying every way to fill it. */
export function findGroup(world: World, slots: Slot[], seated: Slot[] = []): Slot[] | undefined {
  if (seated.length === seated[0]?.groupSize) return seated;
  for (const [index, slot] of slots.entries()) {
    if (objectionTo(world, [...seated, slot])) continue;
    const group = findGroup(world, slots.slice(index + 1), [...seated, slot]);
    if (group) return group;
  }
  return undefined;
}
