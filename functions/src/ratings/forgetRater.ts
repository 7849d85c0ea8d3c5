import type { Firestore } from 'firebase-admin/firestore';

import { missedMealsIn } from '@/functions/src/matches/missedMeals';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import { deleteAll } from '@/functions/src/platform/deleteAll';

import { notesIn, ratingsIn } from './collections';

/** Erases a member's notes and missed meals, and leaves their stars without an author. */
export async function forgetRater(db: Firestore, userId: string): Promise<void> {
  await deleteAll(missedMealsIn(db).where('reporterId', '==', userId));
  const ratings = await ratingsIn(db).where('raterId', '==', userId).get();
  await attemptEach(ratings.docs, ({ id, ref }) =>
    db.batch().delete(notesIn(db).doc(id)).update(ref, { raterId: null }).commit(),
  );
}
