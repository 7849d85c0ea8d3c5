import type { Transaction } from 'firebase-admin/firestore';

import type { Rating } from '@/core/model/rating';
import { LOW_RATINGS_TO_FLAG } from '@/core/ratings/rules';
import type { Backend } from '@/functions/src/platform/backend';
import { formerMembersIn, usersIn } from '@/functions/src/platform/collections';
import { keyedHash } from '@/functions/src/platform/keyedHash';

import { flagsIn, heldRatingsIn, talliesIn, type Subject } from './collections';

/** Also finds somebody who has deleted their account since the meal. */
async function findSubject(backend: Backend, userId: string): Promise<Subject | null> {
  const user = (await usersIn(backend.db).doc(userId).get()).data();
  if (user) return { userId, key: keyedHash(backend, user.email) };
  const former = (await formerMembersIn(backend.db).doc(userId).get()).data();
  return former ? { userId, key: former.addressKey } : null;
}

async function countAgainst(tx: Transaction, { db }: Backend, subject: Subject, rating: Rating) {
  const { key: id, userId } = subject;
  const tally = await tx.get(talliesIn(db).doc(id));
  const ratingIds = [...(tally.data()?.ratingIds ?? []), rating.id];
  tx.set(tally.ref, { id, ratingIds });
  if (ratingIds.length === LOW_RATINGS_TO_FLAG) {
    tx.set(flagsIn(db).doc(id), { id, userId, createdAt: rating.createdAt });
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
