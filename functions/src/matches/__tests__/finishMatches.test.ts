import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, MONDAY } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, NOKKA } from '@/dev/testing/plans';
import { storeAll } from '@/dev/testing/records';
import { matchesIn } from '@/functions/src/platform/collections';

const proposed = aMatchOf(['Kim', 'Lee']);
const confirmed = confirmedAt(NOKKA, proposed);

async function statesAfterSweep(matches, time) {
  await storeAll(matchesIn(server.backend.db), matches);
  server.clock.now = instantAt(MONDAY, time, HELSINKI_ZONE);
  await server.sweep();
  return (await server.list('matches')).map(({ state }) => state);
}

test.each([
  ['a plan for noon', '12:59', 'confirmed', confirmed],
  ['a plan for noon', '13:00', 'done', confirmed],
  ['a window until one with no plan', '13:59', 'proposed', proposed],
  ['a window until one with no plan', '14:00', 'done', proposed],
  ['a cancelled match', '14:00', 'cancelled', { ...confirmed, state: 'cancelled' }],
])('the sweep leaves %s at %s %s', async (_, time, state, match) => {
  expect(await statesAfterSweep([match], time)).toEqual([state]);
});

test('one sweep ends all the matches of a busy lunchtime', async () => {
  const matches = range(501).map((index) => ({ ...confirmed, id: `match-${index}` }));

  expect(new Set(await statesAfterSweep(matches, '13:00'))).toEqual(new Set(['done']));
});
