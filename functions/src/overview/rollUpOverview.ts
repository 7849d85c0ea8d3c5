import { chunk, compact, flatMapAsync, uniq } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { RATING_PROMPT_MS } from '@/core/matches/recent';
import { countFigures, type Activity, type SlotOutcome } from '@/core/overview/figures';
import { finishesAt, nextPeriod } from '@/core/overview/periods';
import type { Instant } from '@/core/time/types';
import { withoutMissed } from '@/functions/src/matches/missedMeals';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import { forEachDocument } from '@/functions/src/platform/paging';
import { filterLists, readQueries } from '@/functions/src/platform/queries';
import { unlessChanged } from '@/functions/src/platform/unlessChanged';
import { ratingsIn } from '@/functions/src/ratings/collections';

import { periodsIn, slotTalliesIn, type StoredPeriod } from './collections';
import { tallySlots } from './tallySlots';

const MATCHES_A_READ = 1000;

async function readSlots(db: Firestore, period: StoredPeriod): Promise<SlotOutcome[]> {
  const tallies = await slotTalliesIn(db)
    .where('companyId', '==', period.companyId)
    .where('date', '>=', period.start)
    .where('date', '<', nextPeriod(period).start)
    .get();
  return dataOf(tallies).flatMap(({ slots }) => slots);
}

function readMeals(db: Firestore, slots: SlotOutcome[]): Promise<Activity['meals']> {
  async function readSome(ids: string[]) {
    const refs = ids.map((id) => matchesIn(db).doc(id));
    const held = await withoutMissed(db, await readAll(db, refs));
    return held.map(({ id, reason }) => ({ id, isFirstMeeting: reason.firstMeeting }));
  }
  const matchIds = uniq(compact(slots.map(({ matchId }) => matchId)));
  return flatMapAsync(chunk(matchIds, MATCHES_A_READ), readSome, { concurrency: 2 });
}

/** Only those of the company's own members, as a meal can have guests from other companies. */
async function readAnswers(db: Firestore, { slots, meals }: Omit<Activity, 'answers'>) {
  const memberIds = new Set(slots.map(({ userId }) => userId));
  const ratings = await readQueries(
    filterLists(meals.map(({ id }) => id)).map((ids) => ratingsIn(db).where('matchId', 'in', ids)),
  );
  return ratings.flatMap(({ raterId, meetAgain }) =>
    raterId && memberIds.has(raterId) ? { userId: raterId, meetAgain } : [],
  );
}

/**
 * A period is counted when it finishes, and again when its answers are in. Ratings count only the
 * second time, as a figure that changed would give away the rating that changed it.
 */
async function countPeriod({ db, now }: Backend, doc: QueryDocumentSnapshot<StoredPeriod>) {
  const period = doc.data();
  const answeredAt = finishesAt(period) + RATING_PROMPT_MS;
  const isLastCount = now() >= answeredAt;

  const slots = await readSlots(db, period);
  const meals = await readMeals(db, slots);
  const answers =
    isLastCount && period.unit === 'month' ? await readAnswers(db, { slots, meals }) : [];

  const counted = {
    figures: countFigures({ slots, meals, answers }),
    dueAt: isLastCount ? null : answeredAt,
  };
  await unlessChanged(doc.ref.update(counted, { lastUpdateTime: doc.updateTime }));
}

export async function rollUpOverview(backend: Backend, deadline: Instant): Promise<void> {
  const isUpToDate = await tallySlots(backend);
  if (!isUpToDate) return;

  const query = periodsIn(backend.db).where('dueAt', '<=', backend.now());
  await forEachDocument(backend, { query, deadline, atOnce: 3 }, (doc) =>
    countPeriod(backend, doc),
  );
}
