import { partition } from 'es-toolkit';
import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';

import { newMatch } from '@/core/matches/newMatch';
import { candidatesIn, type Candidate } from '@/core/matching/pool';
import { groupFits, isWaitingForNew, pairsIn, sharedWindow } from '@/core/matching/rules';
import { blockId, type Block } from '@/core/model/block';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';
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

import type { Run } from './batches';
import { areStrangers, readMeetings } from './meetings';
import { canBeSeated } from './readOwners';
import { unlessChanged } from './unlessChanged';

/** The group's slots that are still open, each with the condition that it stays as it was read. */
async function readStillOpen(db: Firestore, group: Candidate[]) {
  const snapshots = await db.getAll(...group.map(({ slot }) => slotsIn(db).doc(slot.id)));
  return snapshots.flatMap((snapshot) => {
    const slot = snapshot.data() as Slot | undefined;
    return slot?.state === 'open' ? { slot, asRead: { lastUpdateTime: snapshot.updateTime } } : [];
  });
}

/** The owners who are still members, and the blocks among them. */
async function readPeople(tx: Transaction, db: Firestore, group: Candidate[]) {
  const userIds = group.map(({ member }) => member.id);
  const userRefs = userIds.map((id) => usersIn(db).doc(id));
  const blockRefs = pairsIn(userIds)
    .flatMap(([a, b]) => [blockId(a, b), blockId(b, a)])
    .map((id) => blocksIn(db).doc(id));

  // In one read, as a transaction's second read waits for its first.
  const docs = await readAll<User | Block<Timestamp>>(tx, [...userRefs, ...blockRefs]);
  const [blocks, users] = partition(docs, (doc) => 'blockerId' in doc);
  return { users: users.filter(canBeSeated), blocks };
}

/** Books a planned group if every rule still holds on live data, and says whether it did. */
export function bookGroup(backend: Backend, group: Candidate[], run: Run): Promise<boolean> {
  const { db } = backend;
  const companyRefs = group.map(({ member }) => companiesIn(db).doc(member.companyId));

  const booking = db.runTransaction(async (tx) => {
    const [people, open, companies, firstMeeting, batchId] = await Promise.all([
      readPeople(tx, db, group),
      readStillOpen(db, group),
      readAll(db, companyRefs),
      areStrangers(db, group),
      // Before the commit, so that no match is without a batch to announce it.
      run.openBatch(),
    ]);
    const seats = open.flatMap(({ slot }) => {
      const user = people.users.find(({ id }) => id === slot.userId);
      const company = companies.find(({ id }) => id === user?.companyId);
      if (!user || !company) return [];
      // Just after a move, the slot still has its owner's earlier spot.
      return { slot: { ...slot, lat: user.lat, lng: user.lng }, user, company };
    });
    const slots = seats.map(({ slot }) => slot);

    const now = backend.now();
    const waitingIds = slots
      .filter((slot) => isWaitingForNew(slot, now))
      .map(({ userId }) => userId);
    const meetings = await readMeetings(db, waitingIds, now, tx);
    if (!groupFits(candidatesIn({ slots, ...people, meetings }), now)) return false;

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
