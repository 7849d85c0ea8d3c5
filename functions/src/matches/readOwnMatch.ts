import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Match } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import { matchesIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

/** Somebody else's match gets the same answer as one that doesn't exist. */
export async function readOwnMatch(
  reader: Firestore | Transaction,
  db: Firestore,
  { matchId, userId }: { matchId: string; userId: string },
): Promise<Match> {
  const [match] = await readAll(reader, [matchesIn(db).doc(matchId)]);
  if (!match?.memberIds.includes(userId)) {
    throw new Refusal('not-found', 'This match is no longer available.');
  }
  return match;
}
