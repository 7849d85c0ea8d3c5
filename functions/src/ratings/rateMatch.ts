import { isLow, subjectOf, whyNotRatable } from '@/core/ratings/rules';
import { Refusal } from '@/core/refusal';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import { memberTransaction } from '@/functions/src/platform/calls';
import { keyedHash } from '@/functions/src/platform/keyedHash';

import { notesIn, ratingsIn } from './collections';
import { holdRating } from './holdRating';

export const rateMatch = memberTransaction('rateMatch', async (tx, backend, input) => {
  const { db, now } = backend;
  const { userId: raterId, matchId, clientId, stars, meetAgain, note, aboutId } = input;
  // One id for a member and a match, which does not name the member once they have left.
  const id = keyedHash(backend, `rating/${matchId}/${raterId}`).slice(0, 24);

  const [match, earlier] = await Promise.all([
    readOwnMatch(db, db, { matchId, userId: raterId }),
    tx.get(ratingsIn(db).doc(id)),
  ]);
  if (earlier.data()?.clientId === clientId) return;
  if (earlier.exists) {
    throw new Refusal('already-exists', `You have already rated this ${match.kind}.`);
  }
  const obstacle = whyNotRatable(match, now());
  if (obstacle) throw new Refusal('failed-precondition', obstacle);

  const rating = { id, clientId, matchId, raterId, stars, meetAgain, createdAt: now() };
  if (isLow(stars)) await holdRating(tx, backend, rating, subjectOf(match, raterId, aboutId));
  if (note) tx.create(notesIn(db).doc(id), { id, text: note });
  tx.create(earlier.ref, rating);
});
