import { without } from 'es-toolkit';

import { blockId } from '@/core/model/block';
import type { Match } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { isStillRelevant, wantsNotice, type MatchPayload } from '@/core/notices/rules';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

/** Without a sender, the notice is about all the other members. */
type News = { event: MatchPayload['type']; match: Match; senderId?: string };

export async function shouldNotify({ db, now }: Backend, user: User, news: News): Promise<boolean> {
  const { event, match, senderId } = news;
  if (!wantsNotice(user, event) || !isStillRelevant(event, match, now())) return false;
  // A cancellation is sent even across a block, so that nobody goes to the meal in vain.
  if (event === 'cancelled') return true;

  const otherIds = senderId ? [senderId] : without(match.memberIds, user.id);
  const refs = otherIds.map((otherId) => blocksIn(db).doc(blockId(user.id, otherId)));
  return (await readAll(db, refs)).length === 0;
}
