import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { isLow, LOW_RATINGS_TO_FLAG } from '@/core/ratings/rules';
import { Refusal } from '@/core/refusal';
import type { Instant } from '@/core/time/types';
import { missedMealsIn } from '@/functions/src/matches/missedMeals';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { flagsIn, heldRatingsIn, notesIn, ratingsIn, talliesIn } from './collections';

const PAGE_SIZE = 100;

async function withNotes<Rated extends { id: string }>(db: Firestore, ratings: Rated[]) {
  const notes = await readAll(
    db,
    ratings.map(({ id }) => notesIn(db).doc(id)),
  );
  const texts = new Map(notes.map(({ id, text }) => [id, text]));
  return ratings.map((rating) => ({ ...rating, note: texts.get(rating.id) ?? null }));
}

/** The ratings that have waited longest for a verdict. */
export async function listHeldRatings(db: Firestore) {
  const waiting = heldRatingsIn(db).where('state', '==', 'held').orderBy('createdAt');
  return withNotes(db, dataOf(await waiting.limit(PAGE_SIZE).get()));
}

/** The notes on ratings that are not held, the oldest first. */
export async function listNotes(db: Firestore, since: Instant) {
  const ratings = dataOf(await ratingsIn(db).where('createdAt', '>=', since).get());
  const notHeld = ratings.filter(({ stars }) => !isLow(stars));
  return (await withNotes(db, notHeld)).filter(({ note }) => note !== null);
}

export async function listMissedMeals(db: Firestore, since: Instant) {
  return dataOf(await missedMealsIn(db).where('createdAt', '>=', since).get());
}

/** A flag goes once too few ratings are left to raise it. */
async function stopCounting(tx: Transaction, db: Firestore, key: string, ratingId: string) {
  const tally = await tx.get(talliesIn(db).doc(key));
  const ratingIds = (tally.data()?.ratingIds ?? []).filter((id) => id !== ratingId);
  tx.update(tally.ref, { ratingIds });
  if (ratingIds.length < LOW_RATINGS_TO_FLAG) tx.delete(flagsIn(db).doc(key));
}

/** An upheld rating goes on counting towards a flag, and a dismissed one stops. */
export function resolveHeldRating(db: Firestore, id: string, verdict: 'upheld' | 'dismissed') {
  return db.runTransaction(async (tx) => {
    const ref = heldRatingsIn(db).doc(id);
    const held = (await tx.get(ref)).data();
    if (held?.state !== 'held') throw new Refusal('not-found', 'No held rating has that id.');

    if (verdict === 'dismissed' && held.subject) await stopCounting(tx, db, held.subject.key, id);
    tx.update(ref, { state: verdict });
  });
}

async function ratingsCountedAgainst(db: Firestore, key: string) {
  const ratingIds = (await talliesIn(db).doc(key).get()).data()?.ratingIds ?? [];
  return withNotes(
    db,
    await readAll(
      db,
      ratingIds.map((id) => heldRatingsIn(db).doc(id)),
    ),
  );
}

/** The oldest flags, each with the ratings behind it. */
export async function listFlags(db: Firestore) {
  const flags = dataOf(await flagsIn(db).orderBy('createdAt').limit(PAGE_SIZE).get());
  return Promise.all(
    flags.map(async (flag) => ({ ...flag, ratings: await ratingsCountedAgainst(db, flag.id) })),
  );
}

/** Ends a review. It takes three new low ratings to flag the member again. */
export function resolveFlag(db: Firestore, id: string) {
  return db.runTransaction(async (tx) => {
    const flag = await tx.get(flagsIn(db).doc(id));
    if (!flag.exists) throw new Refusal('not-found', 'No flag has that id.');

    tx.delete(flag.ref);
    tx.update(talliesIn(db).doc(id), { ratingIds: [] });
  });
}
