import { flatMapAsync } from 'es-toolkit';

import { Refusal } from '@/core/refusal';
import { isAwayOn } from '@/core/slots/away';
import { afterCancellation } from '@/core/slots/ban';
import type { CalendarDate } from '@/core/time/types';
import { dateAt } from '@/core/time/zones';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';

import { leaveMatches, readUpcomingMatches } from './leaveMatches';
import { readOwnerAndSlots, readRepeats } from './ownSlots';
import { renewRepeat } from './renewRepeat';
import { matchSaved } from './saveSlots';

export const setAway = memberCall('setAway', async (backend, { id: userId }, { away }) => {
  const { db, now } = backend;
  const isCleared = ({ date }: { date: CalendarDate }) => isAwayOn(date, away);

  const repeats = await db.runTransaction(async (tx) => {
    const { owner, stored } = await readOwnerAndSlots(tx, backend, userId);
    if (away && away.to < dateAt(now(), owner.timeZone)) {
      throw new Refusal('failed-precondition', 'Those days have passed.');
    }

    const [upcoming, repeats] = await Promise.all([
      readUpcomingMatches(tx, backend, userId),
      readRepeats(tx, db, userId),
    ]);
    const matches = upcoming.filter(isCleared);
    const slots = stored.filter((slot) => slot.state === 'open' && isCleared(slot));

    await leaveMatches(tx, backend, { matches, leaverId: userId });
    // These leave no record, so a repeat fills their dates again if the member is back early.
    for (const { id } of slots) tx.delete(slotsIn(db).doc(id));
    const standing = matches.length > 0 ? afterCancellation(owner, now()) : {};
    tx.update(usersIn(db).doc(userId), { away, ...standing });
    return repeats;
  });

  const refilled = await flatMapAsync(repeats, (repeat) => renewRepeat(backend, repeat), {
    concurrency: 1,
  });
  await matchSaved(backend, refilled);
});
