import type { Firestore } from 'firebase-admin/firestore';

import { attemptEach } from '@/functions/src/platform/attemptEach';

import { notesIn, ratingsIn } from './collections';

/** Erases a member's notes, and leaves their stars without an author. */
export async function forgetRater(db: Firestore, userId: string): Promise<void> {
  const ratings = await ratingsIn(db).where('raterId', '==', userId).get();
  await attemptEach(ratings.docs, ({ id, ref }) =>
    db.batch().delete(notesIn(db).doc(id)).update(ref, { raterId: null }).commit(),
  );
}
