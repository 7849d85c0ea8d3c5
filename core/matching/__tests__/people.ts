import { aSlot, aUser, MONDAY_MORNING } from '@/dev/testing/fixtures';

import { planGroups } from '../planGroups';

/** Somebody with one slot. Both have the name as their id. */
export function person(name, userFields = {}, slotFields = {}) {
  const user = aUser({ id: name, ...userFields });
  return { user, slot: aSlot(user, { id: name, ...slotFields }) };
}

export function poolOf(people, { met = [], blocks = [], cancellations = [] } = {}) {
  return {
    users: people.map(({ user }) => user),
    slots: people.map(({ slot }) => slot),
    blocks: blocks.map(([blockerId, blockedId]) => ({ blockerId, blockedId })),
    meetings: met.map((memberIds) => ({ memberIds })),
    cancellations,
    isComplete: true,
  };
}

/** The planned groups, each as its members' names in alphabetical order. */
export function seat(pool, now = MONDAY_MORNING) {
  const namesIn = (group) => group.map(({ member }) => member.id).sort();
  return planGroups(pool, now).map((group) => namesIn(group).join(' '));
}
