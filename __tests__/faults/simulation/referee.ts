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

const weekdayOf = ({ date }: Slot) => new Date(date).getUTCDay();

function isPastCutOff(slot: Slot, now: number): boolean {
  const [hours, minutes] = slot.startTime.split(':').map(Number);
  const midnight = slot.startsAt - (hours * 60 + minutes) * MINUTE;
  return now >= midnight - (weekdayOf(slot) === 1 ? 3 : 1) * DAY + 15 * 60 * MINUTE;
}

export function acceptsSize(slot: Slot, size: number, now: number): boolean {
  const smallest = isPastCutOff(slot, now)
    ? (slot.smallestGroup ?? slot.groupSize)
    : slot.groupSize;
  return size === slot.groupSize || (smallest <= size && size < slot.groupSize);
}

/** A match uses up the week's limit also if this member left it, unless they did so by blocking. */
function hasFullWeek({ slots, matches }: World, slot: Slot): boolean {
  if (slot.perWeek === null) return false;
  const mondayOf = (one: Slot) => Date.parse(one.date) - weekdayOf(one) * DAY;
  const used = slots.filter(
    (other) =>
      other.seriesId === slot.seriesId &&
      other.id !== slot.id &&
      mondayOf(other) === mondayOf(slot) &&
      matches.some(
        ({ slotIds, state, cancelledBy }) =>
          slotIds.includes(other.id) &&
          (state !== 'cancelled' || (cancelledBy === slot.userId && other.usesWeeklyLimit)),
      ),
  );
  return used.length >= slot.perWeek;
}

const teamOf = ({ companyId, team }: User) => `${companyId} ${team.trim().toLowerCase()}`;

function objectionToPair(world: World, a: Slot, b: Slot): string | undefined {
  const ids = [a.userId, b.userId];
  const [one, other] = ids.map((id) => world.users[id]);
  const isWaiting = (slot: Slot) =>
    (slot.waitsForNew || slot.onlyNew) && !isPastCutOff(slot, world.now);
  const isBetween = (block: Block) =>
    ids.includes(block.blockerId) && ids.includes(block.blockedId);
  const left = world.matches.filter(
    ({ cancelledBy, memberIds }) =>
      ids.includes(cancelledBy) && ids.every((id) => memberIds.includes(id)),
  );

  if (a.date !== b.date || a.kind !== b.kind) return 'different meals';
  if (one?.status !== 'active' || other?.status !== 'active') return 'no access';
  if (teamOf(one) === teamOf(other)) return 'one team';
  if (one.companyId !== other.companyId && [a.target, b.target].includes('company')) {
    return 'another company';
  }
  if (metresBetween(a.place ?? one, b.place ?? other) > Math.min(a.radiusM, b.radiusM))
    return 'too far';
  if (world.blocks.some(isBetween)) return 'a block';
  if (left.some(({ date }) => date === a.date)) return 'a cancellation';
  if ((a.onlyNew || b.onlyNew) && haveMet(world, ids)) return 'not new';
  const waits = [a, b].some(isWaiting) && !a.isFirstDate && !b.isFirstDate;
  if (waits && (haveMet(world, ids) || left.length > 0)) return 'not new';
  return undefined;
}

/** Why these slots can't form a group, full or not. */
export function objectionTo(world: World, group: Slot[]): string | undefined {
  const needed = group[0].kind === 'lunch' ? 30 : 15;
  if (sharedMinutes(group, world.now) < needed) return 'too little time';
  if (group.some((slot) => hasFullWeek(world, slot))) return 'a full week';
  return group
    .flatMap((a, index) => group.slice(index + 1).map((b) => objectionToPair(world, a, b)))
    .find(Boolean);
}

/** A group of this size, found by trying every way to fill it. */
export function findGroup(
  world: World,
  slots: Slot[],
  size: number,
  seated: Slot[] = [],
): Slot[] | undefined {
  if (seated.length === size) return seated;
  for (const [index, slot] of slots.entries()) {
    if (!acceptsSize(slot, size, world.now) || objectionTo(world, [...seated, slot])) continue;
    const group = findGroup(world, slots.slice(index + 1), size, [...seated, slot]);
    if (group) return group;
  }
  return undefined;
}
