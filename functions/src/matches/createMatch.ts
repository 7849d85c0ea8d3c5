import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Match } from '@/core/model/match';
import { SYSTEM_SENDER } from '@/core/model/message';
import { postMessage } from '@/functions/src/chat/messages';
import { matchesIn } from '@/functions/src/platform/collections';

/** Stores a match, with a chat that opens on the proposed time. */
export function createMatch(tx: Transaction, db: Firestore, match: Match): void {
  tx.create(matchesIn(db).doc(match.id), match);
  postMessage(tx, db, {
    id: match.timeProposal.id,
    matchId: match.id,
    senderId: SYSTEM_SENDER,
    type: 'time',
    body: 'New match. Say hello!',
    payload: { time: match.timeProposal.choice },
  });
}
