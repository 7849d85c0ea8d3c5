import type { Firestore } from 'firebase-admin/firestore';

import { blockedIdsIn } from '@/core/model/block';
import { whyNotRatable, type Rater } from '@/core/ratings/rules';
import { Refusal } from '@/core/refusal';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { keyedHash } from '@/functions/src/platform/keyedHash';

/** One id for a member and a match, which does not name the member once they have left. */
export function ratingIdOf(backend: Backend, matchId: string, userId: string): string {
  return keyedHash(backend, `rating/${matchId}/${userId}`).slice(0, 24);
}

async function readRater(db: Firestore, userId: string): Promise<Rater> {
  const blocks = dataOf(await blocksIn(db).where('blockerId', '==', userId).get());
  return { userId, blockedIds: blockedIdsIn(blocks) };
}

export async function readRatableMatch({ db, now }: Backend, matchId: string, userId: string) {
  const [match, rater] = await Promise.all([
    readOwnMatch(db, db, { matchId, userId }),
    readRater(db, userId),
  ]);
  const obstacle = whyNotRatable(match, rater, now());
  if (obstacle) throw new Refusal('failed-precondition', obstacle);
  return match;
}
