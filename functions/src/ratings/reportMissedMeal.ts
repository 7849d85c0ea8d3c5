import { isEqual, isSubset } from 'es-toolkit';

import { Refusal } from '@/core/refusal';
import { missedMealsIn } from '@/functions/src/matches/missedMeals';
import { memberCall } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';

import { ratingsIn } from './collections';
import { ratingIdOf, readRatableMatch } from './readRatableMatch';

export const ALREADY_MISSED = 'You have already said that you didn’t meet.';

export const reportMissedMeal = memberCall('reportMissedMeal', async (backend, member, input) => {
  const { db, now } = backend;
  const match = await readRatableMatch(backend, input.matchId, member.id);
  if (!isSubset(match.memberIds, input.absentIds)) {
    throw new Refusal('invalid-argument', 'Choose only people from this match.');
  }
  const absentIds = match.memberIds.filter((userId) => input.absentIds.includes(userId));
  const waitedInVain = absentIds.length > 0 && !absentIds.includes(member.id);
  const id = ratingIdOf(backend, match.id, member.id);

  await db.runTransaction(async (tx) => {
    const [earlier, rating] = await Promise.all([
      tx.get(missedMealsIn(db).doc(id)),
      tx.get(ratingsIn(db).doc(id)),
    ]);
    if (isEqual(earlier.data()?.absentIds, absentIds)) return;
    if (earlier.exists) throw new Refusal('already-exists', ALREADY_MISSED);
    if (rating.exists)
      throw new Refusal('already-exists', `You have already rated this ${match.kind}.`);

    tx.create(earlier.ref, {
      id,
      matchId: match.id,
      reporterId: member.id,
      absentIds,
      createdAt: now(),
    });
    if (waitedInVain)
      tx.update(usersIn(db).doc(member.id), { leftOutAt: member.leftOutAt ?? now() });
  });
});
