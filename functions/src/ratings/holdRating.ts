import type { Transaction } from 'firebase-admin/firestore';

import type { Rating } from '@/core/model/rating';
import { LOW_RATINGS_TO_FLAG } from '@/core/ratings/rules';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { keyedHash } from '@/functions/src/platform/keyedHash';

import { flagsIn, heldRatingsIn, talliesIn, type Subject } from './collections';

async function findSubject(backend: Backend, userId: string): Promise<Subject | null> {
  const user = (await usersIn(backend.db).doc(userId).get()).data();
  return user ? { userId, key: keyedHash(backend, user.email) } : null;
}

async function countAgainst(tx: Transaction, { db }: Backend, subject: Subject, rating: Rating) {
  const { key: id, userId } = subject;
  const [tally, flag] = await Promise.all([
    tx.get(talliesIn(db).doc(id)),
    tx.get(flagsIn(db).doc(id)),
  ]);
  const ratingIds = [...(tally.data()?.ratingIds ?? []), rating.id];
  tx.set(tally.ref, { id, ratingIds });
  if (ratingIds.length >= LOW_RATINGS_TO_FLAG && !flag.exists) {
    tx.create(flag.ref, { id, userId, createdAt: rating.createdAt });
  }
}

/** Holds a low rating for moderation. It reads, so it comes before the transaction's other writes. */
export async function holdRating(
  tx: Transaction,
  backend: Backend,
  rating: Rating,
  subjectId: string | null,
): Promise<void> {
  const subject = subjectId === null ? null : await findSubject(backend, subjectId);
  if (subject) await countAgainst(tx, backend, subject, rating);

  const { id, matchId, stars, createdAt } = rating;
  const held = heldRatingsIn(backend.db).doc(id);
  tx.create(held, { id, matchId, stars, createdAt, subject, state: 'held' });
}
