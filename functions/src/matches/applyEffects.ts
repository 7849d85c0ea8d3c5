import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';

import type { Effect } from '@/core/matches/lifecycle/effects';
import { addMessage } from '@/functions/src/chat/messages';
import { matchesIn, slotsIn, usersIn } from '@/functions/src/platform/collections';

/** The commit fails if a slot in `slotUpdateTimes` has been written since that time. */
export function applyEffects(
  tx: Transaction,
  db: Firestore,
  effects: Effect[],
  slotUpdateTimes = new Map<string, Timestamp | undefined>(),
): void {
  for (const effect of effects) {
    switch (effect.type) {
      case 'createMatch':
        tx.create(matchesIn(db).doc(effect.match.id), effect.match);
        break;
      case 'updateMatch':
        tx.update(matchesIn(db).doc(effect.matchId), effect.fields);
        break;
      case 'updateSlot': {
        const lastUpdateTime = slotUpdateTimes.get(effect.slot.id);
        const precondition = lastUpdateTime ? { lastUpdateTime } : { exists: true };
        tx.update(slotsIn(db).doc(effect.slot.id), effect.slot, precondition);
        break;
      }
      case 'updateUser':
        tx.update(usersIn(db).doc(effect.userId), effect.fields);
        break;
      case 'postMessage':
        addMessage(tx, db, effect.message);
        break;
    }
  }
}

/** For effects that depend on no read. */
export function commitEffects(db: Firestore, effects: Effect[]): Promise<void> {
  return db.runTransaction((tx) => {
    applyEffects(tx, db, effects);
    return Promise.resolve();
  });
}
