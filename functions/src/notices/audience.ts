import { without } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { blockId } from '@/core/model/block';
import type { Match } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { isStillRelevant, wantsNotice, type MatchEvent } from '@/core/notices/rules';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

/** Without a sender, the notice is about all the other members. */
type News = { event: MatchEvent; match: Match; senderId?: string };

/** Those of the others whom a member has not blocked. */
export async function withoutBlocked(db: Firestore, userId: string, otherIds: string[]) {
  const refs = otherIds.map((otherId) => blocksIn(db).doc(blockId(userId, otherId)));
  const blocks = await readAll(db, refs);
  return otherIds.filter((id) => !blocks.some(({ blockedId }) => blockedId === id));
}

export async function shouldNotify({ db, now }: Backend, user: User, news: News): Promise<boolean> {
  const { event, match, senderId } = news;
  if (!wantsNotice(user, event) || !isStillRelevant(event, match, now())) return false;
  // A cancellation is sent even across a block, so that nobody goes to the meal in vain.
  if (event === 'cancelled') return true;

  const otherIds = senderId ? [senderId] : without(match.memberIds, user.id);
  return (await withoutBlocked(db, user.id, otherIds)).length === otherIds.length;
}

export async function shouldEmail(backend: Backend, user: User, news: News): Promise<boolean> {
  return user.notifications.email && (await shouldNotify(backend, user, news));
}
