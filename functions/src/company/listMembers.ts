import { minBy, uniq } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { searchWords, wordsOfMember, type ListedStatus } from '@/core/company/directory';
import type { User } from '@/core/model/user';
import { HOUR } from '@/core/time/durations';
import { isVisible } from '@/core/text/tidy';
import { relevance, termOfWord } from '@/core/text/wordSearch';
import { dataOf } from '@/functions/src/platform/documents';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { adminCall } from './adminCall';
import { directoryIn, type Entry } from './directory';

const PAGE_SIZE = 40;
const LIMIT = {
  name: 'listMembers',
  uses: 1000,
  windowMs: HOUR,
  message: 'That was too many searches. Try again in an hour.',
};

function entriesOf(db: Firestore, admin: User, status: ListedStatus): Query<Entry> {
  if (status === 'lapsed') {
    return entriesOf(db, admin, 'active').where('member.hasLapsed', '==', true);
  }
  return directoryIn(db).where('companyId', '==', admin.companyId).where('status', '==', status);
}

async function countOf(entries: Query<Entry>): Promise<number> {
  return (await entries.count().get()).data().count;
}

/** Firestore looks for one term at a time, so it is given the one that the fewest have. */
async function narrowDown(entries: Query<Entry>, words: string[]): Promise<Query<Entry>> {
  const choices = await Promise.all(
    uniq(words.map(termOfWord)).map(async (term) => {
      const query = entries.where('terms', 'array-contains', term);
      return { query, count: await countOf(query) };
    }),
  );
  return minBy(choices, ({ count }) => count)?.query ?? entries;
}

export const listMembers = adminCall('listMembers', async (backend, admin, input) => {
  await enforceRateLimit(backend, admin.id, LIMIT);
  const words = searchWords(input.query);
  if (words.length === 0 && isVisible(input.query)) return { members: [], next: null };
  const byName = entriesOf(backend.db, admin, input.status).orderBy('sortKey');
  const candidates = (await narrowDown(byName, words)).limit(PAGE_SIZE);

  async function pageAfter(sortKey: string) {
    const entries = dataOf(await candidates.startAfter(sortKey).get());
    const members = entries
      .map(({ member }) => member)
      .filter((member) => relevance(words, wordsOfMember(member)) > 0);
    return { members, next: entries[PAGE_SIZE - 1]?.sortKey ?? null };
  }

  let page = await pageAfter(input.after);
  while (page.members.length === 0 && page.next) page = await pageAfter(page.next);
  return page;
});

export const countMembers = adminCall('countMembers', async ({ db }, admin) => ({
  count: await countOf(entriesOf(db, admin, 'active')),
}));
