// Each audit returns a line for each fault that it finds.

import { countBy, groupBy, keyBy, partition } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';

import { acceptsSize, findGroup, objectionTo, type World } from './referee';

const isBooked = ({ state }: Match) => state !== 'cancelled';
const isLive = ({ state }: Slot) => state === 'open' || state === 'matched';
const idsOf = (slots: Slot[]) => slots.map(({ id }) => id);

function upcomingIn({ matches, now }: World): Match[] {
  return matches.filter((match) => isBooked(match) && match.meetsAt > now);
}

export function slotsInTwoMatches({ matches }: World): string[] {
  const booked = matches.filter(isBooked).flatMap(({ slotIds }) => slotIds);
  const counts = countBy(booked, (id) => id);
  return booked.filter((id) => counts[id] > 1);
}

export function slotsWithoutMatch({ slots, matches }: World): string[] {
  const booked = keyBy(matches.filter(isBooked), ({ id }) => id);
  const matched = slots.filter(({ state }) => state === 'matched');
  return idsOf(matched.filter(({ id, matchId }) => !booked[matchId]?.slotIds.includes(id)));
}

export function seatsWithoutSlot(world: World): string[] {
  const slots = keyBy(world.slots, ({ id }) => id);
  return upcomingIn(world).flatMap((match) =>
    match.slotIds.filter((id) => slots[id]?.state !== 'matched' || slots[id].matchId !== match.id),
  );
}

export function overlappingSlots({ slots }: World): string[] {
  const days = groupBy(slots.filter(isLive), ({ userId, date }) => `${userId} ${date}`);
  const overlap = (a: Slot, b: Slot) => a !== b && a.startsAt < b.endsAt && b.startsAt < a.endsAt;
  return Object.values(days).flatMap((day) =>
    idsOf(day.filter((a) => day.some((b) => overlap(a, b)))),
  );
}

/** Judges matches that have just been booked. Of those, the earlier dates were booked first. */
export function brokenRules(world: World, isNew: (match: Match) => boolean): string[] {
  const [booked, older] = partition(world.matches, isNew);
  return booked.flatMap(({ slotIds, date }) => {
    const group = world.slots.filter(({ id }) => slotIds.includes(id));
    const matches = [...older, ...booked.filter((other) => other.date < date)];
    const isFull = group.every((slot) => acceptsSize(slot, group.length, world.now));
    const objection = isFull ? objectionTo({ ...world, matches }, group) : 'wrong size';
    return objection ? `${slotIds}: ${objection}` : [];
  });
}

export function unbookedGroups(world: World): string[] {
  const open = world.slots.filter(({ state }) => state === 'open');
  const meals = groupBy(open, ({ date, kind }) => `${date} ${kind}`);
  return Object.values(meals).flatMap((slots) => {
    const group = [2, 3, 4].map((size) => findGroup(world, slots, size)).find(Boolean);
    return group ? idsOf(group).join() : [];
  });
}

/** Open slots and upcoming matches that the clock, a block or somebody's leaving should have ended. */
export function leftovers(world: World): string[] {
  const { users, slots, blocks, now } = world;
  function isAbsent(userId: string, date: string): boolean {
    const { status, absences } = users[userId] ?? {};
    return status !== 'active' || absences.some(({ from, to }) => from <= date && date <= to);
  }

  const stale = slots.filter(
    ({ state, endsAt, userId, date }) =>
      state === 'open' && (endsAt <= now || isAbsent(userId, date)),
  );
  const doomed = upcomingIn(world).filter(
    ({ memberIds: ids, date }) =>
      ids.some((id) => isAbsent(id, date)) ||
      blocks.some(({ blockerId, blockedId }) => ids.includes(blockerId) && ids.includes(blockedId)),
  );
  return [...idsOf(stale), ...doomed.map(({ slotIds }) => slotIds.join())];
}
