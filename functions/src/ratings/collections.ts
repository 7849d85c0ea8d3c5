import type { Rating } from '@/core/model/rating';
import type { Instant } from '@/core/time/types';
import { collection } from '@/functions/src/platform/collections';

/** Whom a low rating counts against. `key` is the keyed hash of their address. */
export type Subject = { userId: string; key: string };

/** A low rating as the operator sees it, under the rating's id. It does not name the rater. */
export type HeldRating = Pick<Rating, 'id' | 'matchId' | 'stars' | 'createdAt'> & {
  subject: Subject | null;
  state: 'held' | 'upheld' | 'dismissed';
};

/** Asks the operator to look at a member. It changes nothing for the member. */
export type Flag = { id: string; userId: string; createdAt: Instant };

export const ratingsIn = collection<Rating>('ratings');
export const notesIn = collection<{ id: string; text: string }>('ratingNotes');
export const heldRatingsIn = collection<HeldRating>('heldRatings');

// These two go by the keyed hash of the member's address, so they outlast the account.
export const talliesIn = collection<{ id: string; ratingIds: string[] }>('lowRatingTallies');
export const flagsIn = collection<Flag>('flags');
