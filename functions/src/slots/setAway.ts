import { flatMapAsync } from 'es-toolkit';

import { Refusal } from '@/core/refusal';
import { isAwayOn } from '@/core/slots/away';
import { endSlot } from '@/core/slots/transitions';
import type { CalendarDate } from '@/core/time/types';
import { dateAt } from '@/core/time/zones';
import { readUpcomingMatches } from '@/functions/src/matches/history';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';

import { readOwnerAndSlots, readRepeats } from './ownSlots';
import { renewRepeat } from './renewRepeat';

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

    await leaveMatches(tx, backend, { leaverId: userId, reason: 'away', matches });
    for (const slot of slots) tx.set(slotsIn(db).doc(slot.id), endSlot(slot, 'away'));
    tx.update(usersIn(db).doc(userId), { away });
    return repeats;
  });

  const refilled = await flatMapAsync(repeats, (repeat) => renewRepeat(backend, repeat), {
    concurrency: 1,
  });
  await matchSavedSlots(backend, refilled);
});
