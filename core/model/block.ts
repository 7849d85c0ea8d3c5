import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export type Block<Time = Instant> = {
  blockerId: string;
  blockedId: string;
  /** The ids that the blocked member had before deleting their account. The server adds them. */
  formerIds?: string[];
  /** Where the two met. Its cards give the blocked member's name. */
  matchId: string;
  /** Stored as a Firestore timestamp, which lets the rules hold it to the server's clock. */
  createdAt: Time;
};

/** The matches that a block ended count as cancellations if it is lifted sooner than this. */
export const BLOCK_SETTLES_AFTER_MS = 30 * DAY;

export function blockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

export function blockedIdsIn(blocks: Block<unknown>[]): string[] {
  return blocks.flatMap(({ blockedId, formerIds = [] }) => [blockedId, ...formerIds]);
}
