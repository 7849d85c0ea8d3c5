import { server } from '@/__tests__/support/server';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { LOS_ANGELES } from '@/dev/testing/slots';
import { slotsFollowMember } from '@/functions/src/slots/slotsFollowMember';

import { kim, lee, slotsOf, statesOf } from '@/__tests__/support/colleagues';

/** Changes Kim, and returns a function that delivers the event. */
async function changeKim(fields) {
  const ref = server.backend.db.doc('users/kim');
  const before = await ref.get();
  await ref.update(fields);
  const after = await ref.get();
  return () => slotsFollowMember.run(server.backend, { before, after });
}

const changeAndDeliver = async (fields) => (await changeKim(fields))();

beforeEach(() => server.addSlot(kim, { dueAt: null }));

test('after a move, the sweep matches an open slot at the new location', async () => {
  await server.addSlot(await server.addMember(metresNorth(5000)), { dueAt: null });

  await changeAndDeliver(metresNorth(5000));
  await server.sweep();

  expect(await statesOf(kim)).toEqual(['matched']);
});

test('in another time zone a slot keeps its wall-clock time', async () => {
  await changeAndDeliver(LOS_ANGELES);

  expect(await slotsOf(kim)).toMatchObject([
    { ...LOS_ANGELES, startTime: '12:00', startsAt: Date.parse('2027-01-11T20:00Z') },
  ]);
});

test('a matched slot stays where it was', async () => {
  await server.addMatch([kim, lee], { date: '2027-01-12' });

  await changeAndDeliver(metresNorth(5000));

  expect((await slotsOf(kim))[1]).toMatchObject({ state: 'matched', ...HELSINKI });
});

test('an event that comes late does not move a slot back', async () => {
  const deliverFirst = await changeKim(metresNorth(1000));
  await changeAndDeliver(metresNorth(2000));

  await deliverFirst();

  expect(await slotsOf(kim)).toMatchObject([metresNorth(2000)]);
});

test.each([{ team: 'Legal' }, { companyId: 'other' }])(
  '%o asks for another check',
  async (change) => {
    await changeAndDeliver(change);

    expect(await slotsOf(kim)).toMatchObject([{ dueAt: server.clock.now }]);
  },
);

test('so does a suspension that was lifted before it could end the slot', async () => {
  await changeKim({ status: 'suspended' });

  await changeAndDeliver({ status: 'active' });

  expect(await slotsOf(kim)).toMatchObject([{ dueAt: server.clock.now }]);
});

test('a new name does not', async () => {
  await changeAndDeliver({ displayName: 'Kimberly' });

  expect(await slotsOf(kim)).toMatchObject([{ dueAt: null }]);
});
