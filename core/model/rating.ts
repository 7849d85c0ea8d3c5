import type { Instant } from '@/core/time/types';

/** What the rater can read back. The note and the moderation are in documents of their own. */
export type Rating = {
  id: string;
  /** Picked by the phone, which tells a retry from a second rating. */
  clientId: string;
  matchId: string;
  /** Null once the rater has deleted their account. */
  raterId: string | null;
  stars: number;
  meetAgain: boolean;
  createdAt: Instant;
};
