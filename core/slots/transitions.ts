import type { Slot, SlotEndReason, SlotSettings } from '@/core/model/slot';
import { canHaveSlots, type User } from '@/core/model/user';
import type { Instant } from '@/core/time/types';

import { overlapsAny } from './overlap';
import { placement, type Owner } from './placement';

/** These end a slot only for as long as their cause lasts, so its repeat posts the date again. */
const TEMPORARY_REASONS: (SlotEndReason | null)[] = ['away', 'paused', 'dayRemoved', 'closed'];

export function isRefillable({ endReason }: Slot): boolean {
  return TEMPORARY_REASONS.includes(endReason);
}

export function endSlot(slot: Slot, endReason: SlotEndReason): Slot {
  return {
    ...slot,
    state: endReason === 'unmatched' || endReason === 'rested' ? 'expired' : 'cancelled',
    endReason,
    pendingEndReason: null,
    matchId: endReason === 'cancelled' ? slot.matchId : null,
    dueAt: null,
  };
}

export function expireSlot(slot: Slot): Slot {
  return endSlot(slot, slot.matchesLeft === 0 ? 'rested' : 'unmatched');
}

/** Ends an open slot now. A matched one keeps its match, and ends if that is cancelled. */
export function withdrawSlot(slot: Slot, reason: SlotEndReason): Slot {
  return slot.state === 'matched' ? { ...slot, pendingEndReason: reason } : endSlot(slot, reason);
}

/** Asks the matcher to check a slot again. One that is due already keeps its place in the queue. */
export function markDue(slot: Slot, now: Instant): Slot {
  return { ...slot, dueAt: Math.min(slot.dueAt ?? now, now), revision: slot.revision + 1 };
}

/** Moves an open slot to where its owner is now, with the same times on the clock there. */
export function relocateSlot(slot: Slot, owner: Owner, ownSlots: Slot[], now: Instant): Slot {
  const moved = { ...slot, ...placement(slot, owner) };
  return overlapsAny(moved, ownSlots) ? endSlot(moved, 'overlap') : markDue(moved, now);
}

/** Gives a matched slot back to its owner. */
export function reopenSlot(
  slot: Slot,
  owner: User | undefined,
  ownSlots: Slot[],
  now: Instant,
): Slot {
  if (!canHaveSlots(owner)) return endSlot(slot, 'lostAccess');
  if (slot.pendingEndReason) return endSlot(slot, slot.pendingEndReason);
  const reopened = relocateSlot({ ...slot, state: 'open', matchId: null }, owner, ownSlots, now);
  return now < reopened.endsAt ? reopened : endSlot(reopened, 'unmatched');
}

/** Opens a slot that had ended for a temporary reason. */
export function restoreSlot(slot: Slot, owner: Owner, now: Instant): Slot {
  const open = { state: 'open', endReason: null, usesWeeklyLimit: false } as const;
  return markDue({ ...slot, ...placement(slot, owner), ...open }, now);
}

export function changeSlot(
  slot: Slot,
  change: SlotSettings & Pick<Slot, 'place'>,
  owner: Owner,
  now: Instant,
): Slot {
  const changed = { ...slot, ...change, ...placement({ ...slot, ...change }, owner) };
  return slot.state === 'open' ? markDue(changed, now) : changed;
}
