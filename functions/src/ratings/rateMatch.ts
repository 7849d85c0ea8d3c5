import { isMatch } from 'es-toolkit/compat';

import { isLow, subjectOf } from '@/core/ratings/rules';
import { Refusal } from '@/core/refusal';
import { countOf } from '@/core/text/countOf';
import { missedMealsIn } from '@/functions/src/matches/missedMeals';
import { memberCall } from '@/functions/src/platform/calls';

import { notesIn, ratingsIn } from './collections';
import { holdRating } from './holdRating';
import { ratingIdOf, readRatableMatch } from './readRatableMatch';
import { ALREADY_MISSED } from './reportMissedMeal';

export const rateMatch = memberCall('rateMatch', async (backend, { id: raterId }, input) => {
  const { db, now } = backend;
  const { matchId, clientId, stars, meetAgain, note, aboutId } = input;
  const id = ratingIdOf(backend, matchId, raterId);
  const match = await readRatableMatch(backend, matchId, raterId);

  await db.runTransaction(async (tx) => {
    const [stored, storedNote, missed] = await Promise.all([
      tx.get(ratingsIn(db).doc(id)),
      tx.get(notesIn(db).doc(id)),
      tx.get(missedMealsIn(db).doc(id)),
    ]);
    if (missed.exists) throw new Refusal('already-exists', ALREADY_MISSED);
    const earlier = stored.data();
    if (earlier) {
      const first = { ...earlier, note: storedNote.data()?.text ?? '' };
      if (isMatch(first, { clientId, stars, meetAgain, note })) return;
      const stands = `Your first rating, of ${countOf(earlier.stars, 'star')}, stands.`;
      throw new Refusal('already-exists', `You have already rated this ${match.kind}. ${stands}`);
    }

    const rating = { id, clientId, matchId, raterId, stars, meetAgain, createdAt: now() };
    if (isLow(stars)) await holdRating(tx, backend, rating, subjectOf(match, raterId, aboutId));
    if (note) tx.create(notesIn(db).doc(id), { id, text: note });
    tx.create(stored.ref, rating);
  });
});
