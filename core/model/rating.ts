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

/** "We didn’t meet", which a member gives in place of a rating. Their partners never see it. */
export type MissedMeal = {
  id: string;
  matchId: string;
  reporterId: string;
  /** Who didn't come, which can be the reporter. It is empty if nothing was agreed. */
  absentIds: string[];
  createdAt: Instant;
};
