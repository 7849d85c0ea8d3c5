import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { newMatch } from '@/core/matches/newMatch';
import { candidatesIn, type Candidate } from '@/core/matching/pool';
import { groupFits, isWaitingForNew, pairsIn, sharedWindow } from '@/core/matching/rules';
import { blockId } from '@/core/model/block';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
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
import { canBeSeated } from './readPool';
import { unlessChanged } from './unlessChanged';

/** The group's slots that are still open, each with the condition that it stays as it was read. */
async function readStillOpen(db: Firestore, group: Candidate[]) {
  const snapshots = await db.getAll(...group.map(({ slot }) => slotsIn(db).doc(slot.id)));
  return snapshots.flatMap((snapshot) => {
    const slot = snapshot.data() as Slot | undefined;
    return slot?.state === 'open' ? { slot, asRead: { lastUpdateTime: snapshot.updateTime } } : [];
  });
}

/** The owners who are still members, and all that could keep them apart. */
async function readPeople(tx: Transaction, db: Firestore, slots: Slot[], now: Instant) {
  const userIds = slots.map(({ userId }) => userId);
  const userRefs = userIds.map((id) => usersIn(db).doc(id));
  const blockRefs = pairsIn(userIds)
    .flatMap(([a, b]) => [blockId(a, b), blockId(b, a)])
    .map((id) => blocksIn(db).doc(id));
  const waitingIds = slots.filter((slot) => isWaitingForNew(slot, now)).map(({ userId }) => userId);

  const [users, blocks, meetings] = await Promise.all([
    readAll(tx, userRefs),
    readAll(tx, blockRefs),
    readMeetings(db, waitingIds, now, tx),
  ]);
  return { users: users.filter(canBeSeated), blocks, meetings };
}

/** Books a planned group if every rule still holds on live data, and says whether it did. */
export async function bookGroup(backend: Backend, group: Candidate[], batchId: string) {
  const { db } = backend;
  const companyRefs = group.map(({ member }) => companiesIn(db).doc(member.companyId));
  const [open, companies, firstMeeting] = await Promise.all([
    readStillOpen(db, group),
    readAll(db, companyRefs),
    areStrangers(db, group),
  ]);
  if (open.length < group.length) return false;
  const openSlots = open.map(({ slot }) => slot);

  const booking = db.runTransaction(async (tx) => {
    const now = backend.now();
    const people = await readPeople(tx, db, openSlots, now);
    const seats = open.flatMap(({ slot }) => {
      const user = people.users.find(({ id }) => id === slot.userId);
      const company = companies.find(({ id }) => id === user?.companyId);
      if (!user || !company) return [];
      // Just after a move, the slot still has its owner's earlier spot.
      return { slot: { ...slot, lat: user.lat, lng: user.lng }, user, company };
    });
    const slots = seats.map(({ slot }) => slot);
    if (!groupFits(candidatesIn({ slots, ...people }), now)) return false;

    const { id } = matchesIn(db).doc();
    const window = sharedWindow(slots, now);
    createMatch(tx, db, newMatch({ id, batchId, seats, window, firstMeeting, now }));
    for (const { slot, asRead } of open) {
      tx.update(slotsIn(db).doc(slot.id), { state: 'matched', matchId: id, dueAt: null }, asRead);
    }
    for (const user of people.users) {
      if (user.leftOutAt !== null) tx.update(usersIn(db).doc(user.id), { leftOutAt: null });
    }
    return true;
  });
  return unlessChanged(booking);
}
