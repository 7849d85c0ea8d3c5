import { compact, pick } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { book } from '@/core/matches/lifecycle/book';
import { candidatesIn, type Candidate } from '@/core/matching/pool';
import { groupFits, isWaitingForNew, pairsIn, sharedWindow } from '@/core/matching/rules';
import { blockId } from '@/core/model/block';
import type { Slot } from '@/core/model/slot';
import { canBeMatched } from '@/core/model/user';
import { workWeekOf } from '@/core/slots/dates';
import { slotIdOf } from '@/core/slots/placement';
import { siteOf } from '@/core/slots/site';
import type { Backend } from '@/functions/src/platform/backend';
import {
  blocksIn,
  companiesIn,
  matchesIn,
  slotsIn,
  usersIn,
} from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import { unlessChanged } from '@/functions/src/platform/unlessChanged';

import { applyEffects } from './applyEffects';
import { readSharedMatches } from './history';

/**
 * Saves that race plan the same groups, and would deadlock if they locked these slots. So they are
 * read outside the transaction, which then commits only if they are unchanged.
 */
async function readSlots(db: Firestore, group: Candidate[]) {
  const ids = group.flatMap(({ slot: { id, seriesId, date, matchesLeft } }) =>
    matchesLeft === null ? id : workWeekOf(date).map((day) => slotIdOf(seriesId, day)),
  );
  const snapshots = await db.getAll(...ids.map((id) => slotsIn(db).doc(id)));
  const stored = compact(snapshots.map((snapshot) => snapshot.data() as Slot | undefined));
  const isAsPlanned = ({ id, state, revision }: Slot) =>
    state === 'open' && group.some(({ slot }) => slot.id === id && slot.revision === revision);
  return {
    planned: stored.filter(isAsPlanned),
    sameWeek: stored,
    updateTimes: new Map(snapshots.map(({ id, updateTime }) => [id, updateTime])),
  };
}

function readBlocksAmong(tx: Transaction, db: Firestore, group: Candidate[]) {
  const refs = pairsIn(group.map(({ member }) => member.id))
    .flatMap(([a, b]) => [blockId(a, b), blockId(b, a)])
    .map((id) => blocksIn(db).doc(id));
  return readAll(tx, refs);
}

async function readCancellations(db: Firestore, group: Candidate[]) {
  const cancelled = matchesIn(db)
    .where(
      'memberIds',
      'array-contains-any',
      group.map(({ member }) => member.id),
    )
    .where('date', '==', group[0]?.slot.date)
    .where('state', '==', 'cancelled');
  return dataOf(await cancelled.get());
}

/** Books a planned group if every rule still holds on live data, and says whether it did. */
export function bookGroup(backend: Backend, group: Candidate[], batchId: string): Promise<boolean> {
  const { db } = backend;
  const members = group.map(({ member }) => member);
  const userRefs = members.map(({ id }) => usersIn(db).doc(id));
  const companyRefs = members.map(({ companyId }) => companiesIn(db).doc(companyId));
  // The lock stops two runs from booking the same new pair for two dates.
  const locksHistory = group.some(
    ({ slot }) => slot.onlyNew || isWaitingForNew(slot, backend.now()),
  );

  const booking = db.runTransaction(async (tx) => {
    const [users, blocks, stored, companies, sharedMatches, cancellations] = await Promise.all([
      readAll(tx, userRefs),
      readBlocksAmong(tx, db, group),
      readSlots(db, group),
      readAll(db, companyRefs),
      readSharedMatches(db, [members], locksHistory ? tx : undefined),
      readCancellations(db, group),
    ]);
    const seats = stored.planned.flatMap((slot) => {
      const user = users.find(({ id }) => id === slot.userId);
      const company = companies.find(({ id }) => id === user?.companyId);
      if (!canBeMatched(user) || !company) return [];
      // Just after a move, the slot still has its owner's earlier location.
      return { slot: { ...slot, ...pick(siteOf(slot, user), ['lat', 'lng']) }, user, company };
    });
    const slots = seats.map(({ slot }) => slot);

    const now = backend.now();
    // The plan has checked the finished matches, and only the others can be newer than it.
    const meetings = sharedMatches.filter(({ state }) => state !== 'done');
    const candidates = candidatesIn({ slots, users, blocks, meetings, cancellations });
    if (seats.length < group.length || !groupFits(candidates, now)) return false;

    const { id } = matchesIn(db).doc();
    const window = sharedWindow(slots, now);
    const effects = book(
      { id, batchId, seats, window, sharedMatches, now },
      { sameWeek: stored.sameWeek, cancellations },
    );
    applyEffects(tx, db, effects, stored.updateTimes);
    return true;
  });
  return unlessChanged(booking);
}
