import { range } from 'es-toolkit';

import { dbOf, kim, lee } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { aMatch } from '@/dev/testing/fixtures';
import { addTexts } from '@/dev/testing/messages';
import { storeAll } from '@/dev/testing/records';
import { matchesIn } from '@/functions/src/platform/collections';
import { matchPages } from '@/services/repositories/matches';
import { messagePages } from '@/services/repositories/messages';

async function readEveryPage({ latest, readAfter }) {
  let stop;
  const first = new Promise((resolve, reject) => {
    stop = latest.watch(({ data, isCurrent }) => isCurrent && resolve(data), reject);
  });
  const pages = [await first.finally(stop)];
  while (pages.at(-1).hasOlder) pages.push(await readAfter(pages.at(-1).items.at(-1)));
  return pages.flatMap(({ items }) => items);
}

test('paging skips and repeats none of the messages sent within one millisecond', async () => {
  const match = await server.addMatch([kim, lee]);
  const bodies = range(200).map(String);
  await addTexts(
    server.backend.db,
    match,
    bodies.map((body) => [lee, body]),
  );

  const messages = await readEveryPage(messagePages({ db: dbOf(kim) }, match.id));

  expect(messages.map(({ body }) => body).reverse()).toEqual(['New match. Say hello!', ...bodies]);
});

test('paging skips and repeats none of the matches of one date', async () => {
  const stored = range(60).map(() => aMatch([kim, lee]).match);
  await storeAll(matchesIn(server.backend.db), stored);

  const matches = await readEveryPage(
    matchPages({ db: dbOf(kim) }, kim.id, server.clock.now + 30 * DAY).older,
  );

  expect(matches.map(({ id }) => id).sort()).toEqual(stored.map(({ id }) => id).sort());
});
