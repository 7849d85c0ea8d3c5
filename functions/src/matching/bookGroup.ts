import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { newMatch } from '@/core/matches/newMatch';
import { candidatesIn, type Candidate } from '@/core/matching/pool';
import { groupFits, isWaitingForNew, pairsIn, sharedWindow } from '@/core/matching/rules';
import { blockId } from '@/core/model/block';
import { hasSpot } from '@/core/model/user';
import { createMatch } from '@/functions/src/matches/createMatch';
import type { Backend } from '@/functions/src/platform/backend';
import {
  blocksIn,
  companiesIn,
  matchesIn,
  slotsIn,
  usersIn,
} from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { areStrangers, readMeetings } from './meetings';

/** The slots that are still open, with owners who are still members, at their present spots. */
async function readSeats(tx: Transaction, db: Firestore, group: Candidate[]) {
  const userRefs = group.map(({ member }) => usersIn(db).doc(member.id));
  const slotRefs = group.map(({ slot }) => slotsIn(db).doc(slot.id));
  const companyRefs = group.map(({ member }) => companiesIn(db).doc(member.companyId));
  const [users, slots, companies] = await Promise.all([
    readAll(tx, userRefs),
    readAll(tx, slotRefs),
    // A company only lends its name to the cards, which is not worth a lock.
    readAll(db, companyRefs),
  ]);

  return slots.flatMap((slot) => {
    const user = users.find(({ id }) => id === slot.userId);
    const company = companies.find(({ id }) => id === user?.companyId);
    if (slot.state !== 'open' || user?.status !== 'active' || !hasSpot(user) || !company) return [];
    return { slot: { ...slot, lat: user.lat, lng: user.lng }, user, company };
  });
}

function readBlocksAmong(tx: Transaction, db: Firestore, group: Candidate[]) {
  const refs = pairsIn(group.map(({ member }) => member.id))
    .flatMap(([a, b]) => [blockId(a, b), blockId(b, a)])
    .map((id) => blocksIn(db).doc(id));
  return readAll(tx, refs);
}

/** Books a planned group if every rule still holds on live data, and says whether it did. */
export function bookGroup(backend: Backend, group: Candidate[], batchId: string): Promise<boolean> {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const [seats, blocks, firstMeeting] = await Promise.all([
      readSeats(tx, db, group),
      readBlocksAmong(tx, db, group),
      areStrangers(db, group),
    ]);
    const now = backend.now();
    const slots = seats.map(({ slot }) => slot);
    const users = seats.map(({ user }) => user);
    const waitingIds = slots
      .filter((slot) => isWaitingForNew(slot, now))
      .map((slot) => slot.userId);
    const meetings = await readMeetings(db, waitingIds, now, tx);
    if (!groupFits(candidatesIn({ slots, users, blocks, meetings }), now)) return false;

    const { id } = matchesIn(db).doc();
    const window = sharedWindow(slots, now);
    createMatch(tx, db, newMatch({ id, batchId, seats, window, firstMeeting, now }));
    for (const { slot, user } of seats) {
      tx.update(slotsIn(db).doc(slot.id), { state: 'matched', matchId: id, dueAt: null });
      if (user.leftOutAt !== null) tx.update(usersIn(db).doc(user.id), { leftOutAt: null });
    }
    return true;
  });
}
