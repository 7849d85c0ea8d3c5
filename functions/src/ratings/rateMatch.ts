import type { Firestore } from 'firebase-admin/firestore';

import { blockedIdsIn } from '@/core/model/block';
import { isLow, subjectOf, whyNotRatable, type Rater } from '@/core/ratings/rules';
import { Refusal } from '@/core/refusal';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import { memberCall } from '@/functions/src/platform/calls';
import { blocksIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { keyedHash } from '@/functions/src/platform/keyedHash';

import { notesIn, ratingsIn } from './collections';
import { holdRating } from './holdRating';

async function readRater(db: Firestore, userId: string): Promise<Rater> {
  const blocks = dataOf(await blocksIn(db).where('blockerId', '==', userId).get());
  return { userId, blockedIds: blockedIdsIn(blocks) };
}

export const rateMatch = memberCall('rateMatch', async (backend, { id: raterId }, input) => {
  const { db, now } = backend;
  const { matchId, clientId, stars, meetAgain, note, aboutId } = input;
  // One id for a member and a match, which does not name the member once they have left.
  const id = keyedHash(backend, `rating/${matchId}/${raterId}`).slice(0, 24);

  const [match, rater] = await Promise.all([
    readOwnMatch(db, db, { matchId, userId: raterId }),
    readRater(db, raterId),
  ]);
  const obstacle = whyNotRatable(match, rater, now());
  if (obstacle) throw new Refusal('failed-precondition', obstacle);

  await db.runTransaction(async (tx) => {
    const earlier = await tx.get(ratingsIn(db).doc(id));
    if (earlier.data()?.clientId === clientId) return;
    if (earlier.exists) {
      throw new Refusal('already-exists', `You have already rated this ${match.kind}.`);
    }

    const rating = { id, clientId, matchId, raterId, stars, meetAgain, createdAt: now() };
    if (isLow(stars)) await holdRating(tx, backend, rating, subjectOf(match, raterId, aboutId));
    if (note) tx.create(notesIn(db).doc(id), { id, text: note });
    tx.create(earlier.ref, rating);
  });
});
