import type { Instant } from '@/core/time/types';

export type Block<Time = Instant> = {
  blockerId: string;
  blockedId: string;
  /** Where the two met. Its cards give the blocked member's name. */
  matchId: string;
  /** Stored as a Firestore timestamp, which lets the rules hold it to the server's clock. */
  createdAt: Time;
};

export function blockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}
