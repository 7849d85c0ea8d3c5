import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { leave, type Departure } from '@/core/matches/lifecycle/leave';
import { isUpcoming, type Match } from '@/core/model/match';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { applyEffects } from './applyEffects';
import { readCurrentSlots } from './currentSlots';
import { readSharedMatches } from './history';

function cardHoldersOf({ cards }: Match) {
  return Object.entries(cards).map(([id, { companyId }]) => ({ id, companyId }));
}

/** It reads and then writes, so a transaction calls it after its own reads and before its writes. */
export async function leaveMatches(
  tx: Transaction,
  backend: Backend,
  departure: Departure,
): Promise<void> {
  const { db } = backend;
  const now = backend.now();
  const memberIds = uniq(departure.matches.flatMap((match) => match.memberIds));
  const memberRefs = memberIds.map((id) => usersIn(db).doc(id));

  const [members, slots, shared] = await Promise.all([
    readAll(tx, memberRefs),
    readCurrentSlots(backend, memberIds, tx),
    readSharedMatches(db, departure.matches.map(cardHoldersOf), tx),
  ]);
  const reunions = shared.filter((match) => isUpcoming(match, now) && !match.reason.firstMeeting);
  const history = await readSharedMatches(db, reunions.map(cardHoldersOf), tx);

  applyEffects(tx, db, leave(departure, { members, slots, reunions, history, now }));
}
