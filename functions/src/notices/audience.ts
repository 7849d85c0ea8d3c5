import { without } from 'es-toolkit';

import { blockId } from '@/core/model/block';
import type { Match } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { isStillNews, wantsToHear, type MatchPayload } from '@/core/notices/rules';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

/** Without a sender, the news is of everybody else in the match. */
type News = { event: MatchPayload['type']; match: Match; senderId?: string };

export async function shouldHear({ db, now }: Backend, user: User, news: News): Promise<boolean> {
  const { event, match, senderId } = news;
  if (!wantsToHear(user, event) || !isStillNews(event, match, now())) return false;
  // Nobody may be left waiting at a table, whoever called it off.
  if (event === 'cancelled') return true;

  const otherIds = senderId ? [senderId] : without(match.memberIds, user.id);
  const refs = otherIds.map((otherId) => blocksIn(db).doc(blockId(user.id, otherId)));
  return (await readAll(db, refs)).length === 0;
}
