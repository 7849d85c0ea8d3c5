import type { Firestore } from 'firebase-admin/firestore';

import { whyClosed } from '@/core/chat/closed';
import { playersOf } from '@/core/games/players';
import { Refusal } from '@/core/refusal';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';

/** Who plays in this member's chat. It takes no lock on the match, which the chat updates. */
export async function readPlayers(db: Firestore, matchId: string, userId: string) {
  const match = await readOwnMatch(db, db, { matchId, userId });
  const obstacle = whyClosed(match);
  if (obstacle) throw new Refusal('failed-precondition', obstacle);
  return playersOf(match);
}
