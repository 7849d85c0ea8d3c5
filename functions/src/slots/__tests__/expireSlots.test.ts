import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';

import { kim, lee, statesOf } from '@/__tests__/support/colleagues';

function sweepAt(instant) {
  server.clock.now = instant;
  return server.sweep();
}

test('a slot stays open until its end', async () => {
  const { endsAt } = await server.addSlot(kim);

  await sweepAt(endsAt - 1);

  expect(await statesOf(kim)).toEqual(['open']);
});

test('at its end it expires, and its owner counts as left out', async () => {
  const { endsAt } = await server.addSlot(kim);

  await sweepAt(endsAt);

  expect(await statesOf(kim)).toEqual(['expired']);
  expect((await server.read('users/kim')).leftOutAt).toBe(endsAt);
});

test('a matched slot does not expire', async () => {
  const { window } = await server.addMatch([kim, lee]);

  await sweepAt(window.endsAt);

  expect(await statesOf(kim)).toEqual(['matched']);
});

test('a slot is erased, with its position, after 30 days', async () => {
  const { endsAt } = await server.addSlot(kim);

  await sweepAt(endsAt + 30 * DAY);

  expect(await server.list('slots')).toEqual([]);
});
