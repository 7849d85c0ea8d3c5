import type { Firestore } from 'firebase-admin/firestore';

import { playersOf, whyNoGames } from '@/core/games/players';
import { Refusal } from '@/core/refusal';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';

/** Who plays a game that this member starts. It takes no lock on the match, which the chat updates. */
export async function readPlayers(db: Firestore, matchId: string, userId: string) {
  const match = await readOwnMatch(db, db, { matchId, userId });
  const obstacle = whyNoGames(match);
  if (obstacle) throw new Refusal('failed-precondition', obstacle);
  return playersOf(match);
}
