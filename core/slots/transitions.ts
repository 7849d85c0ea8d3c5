import type { Slot, SlotEndReason } from '@/core/model/slot';
import { canHaveSlots, type MemberLocation, type User } from '@/core/model/user';
import type { Instant } from '@/core/time/types';

import { overlapsAny } from './overlap';
import { placement } from './placement';

/** These end a slot only for as long as their cause lasts, so its repeat posts the date again. */
const TEMPORARY_REASONS: (SlotEndReason | null)[] = ['away', 'paused'];

export function isRefillable({ endReason }: Slot): boolean {
  return TEMPORARY_REASONS.includes(endReason);
}

export function endSlot(slot: Slot, endReason: SlotEndReason): Slot {
  return {
    ...slot,
    state: endReason === 'unmatched' ? 'expired' : 'cancelled',
    endReason,
    pendingEndReason: null,
    matchId: endReason === 'cancelled' ? slot.matchId : null,
    dueAt: null,
  };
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
export function relocateSlot(
  slot: Slot,
  owner: User & MemberLocation,
  ownSlots: Slot[],
  now: Instant,
): Slot {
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
