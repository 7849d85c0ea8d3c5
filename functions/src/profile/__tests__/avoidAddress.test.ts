import { kim, lee, post, statesOf } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { MAX_AVOIDED_ADDRESSES } from '@/core/safety/avoided';
import { MONDAY } from '@/dev/testing/fixtures';
import { LUNCH } from '@/dev/testing/slots';

const avoid = (email, isAvoided = true) => server.call(kim, 'avoidAddress', { email, isAvoided });
const countFor = (member) => server.call(member, 'countFits', { settings: LUNCH, dates: [MONDAY] });

test.each(['lee@acme.test', ' Lee+work@ACME.test '])(
  '%j keeps the two from being matched',
  async (email) => {
    await avoid(email);

    for (const member of [kim, lee]) await post(member);

    expect(await server.list('matches')).toEqual([]);
  },
);

test('taking an address off the list lets the sweep match them', async () => {
  await avoid(lee.email);
  for (const member of [kim, lee]) await post(member);

  await avoid(lee.email, false);
  await server.sweep();

  expect(await statesOf(kim)).toEqual(['matched', 'matched']);
});

test('it ends no match', async () => {
  await server.addMatch([kim, lee]);

  await avoid(lee.email);
  await server.sweep();

  expect(await statesOf(kim)).toEqual(['matched']);
});

test('it changes none of its owner’s hints', async () => {
  const { id: slotId } = await server.addSlot(kim, { dueAt: null });
  await server.addSlot(lee, { dueAt: null });
  const hints = async () => [
    await countFor(kim),
    await server.call(kim, 'explainSlot', { slotId }),
  ];
  const before = await hints();

  await avoid(lee.email);

  expect(await hints()).toEqual(before);
});

test('to the other, its owner looks like somebody without a slot', async () => {
  await avoid(lee.email);
  await server.addSlot(kim);

  expect(await countFor(lee)).toEqual({ band: 'none', days: {} });
});

test('one address too many is refused', async () => {
  for (let count = 0; count < MAX_AVOIDED_ADDRESSES; count++) await avoid(`boss${count}@acme.test`);

  await expect(avoid(lee.email)).rejects.toThrow('Remove one first.');
});
