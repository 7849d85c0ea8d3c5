import { Timestamp } from 'firebase-admin/firestore';

import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { newestCode } from '@/dev/mailbox/client';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';
import { beginDeletion } from '@/functions/src/account/deletions';

const email = 'lee@acme.test';

const deleteAccount = (member) => server.call(member, 'deleteAccount', { erasesMessages: false });
const leaveAs = async (fields = {}) =>
  deleteAccount(await server.addMember({ id: 'lee', ...fields }));
const put = (path, data) => server.backend.db.doc(path).set(data);
const blockLee = () =>
  put('blocks/kim_lee', {
    blockerId: 'kim',
    blockedId: 'lee',
    matchId: 'm',
    createdAt: Timestamp.now(),
  });

async function signInAgain() {
  await server.call(null, 'requestCode', { email });
  await server.call(null, 'verifyCode', { email, code: newestCode(server.mailer.sent) });
  return (await server.list('users')).find((user) => user.email === email);
}

async function sweepAfter(days) {
  server.clock.now += days * DAY;
  await server.sweep();
}

test('the address gets a new, empty account without admin rights', async () => {
  await leaveAs({ isAdmin: true });

  const returned = await signInAgain();

  expect(returned).toMatchObject({ displayName: '', isAdmin: false, status: 'active' });
  expect(returned.id).not.toBe('lee');
});

test('a ban and recent cancellations come back', async () => {
  const standing = { cancellations: [MONDAY_MORNING - DAY], bannedUntil: MONDAY_MORNING + DAY };
  await leaveAs(standing);

  expect(await signInAgain()).toMatchObject(standing);
});

test.each(['removed', 'suspended'])(
  'whoever was %s is still locked out a year on',
  async (status) => {
    await leaveAs({ status });

    await sweepAfter(365);

    expect(await signInAgain()).toMatchObject({ status });
  },
);

test('a block follows the member through one deletion after another', async () => {
  await blockLee();
  await leaveAs();
  await sweepAfter(365);
  const second = await signInAgain();
  await deleteAccount(second);

  const third = await signInAgain();

  expect(await server.list('blocks')).toHaveLength(1);
  expect(await server.read(`blocks/kim_${third.id}`)).toMatchObject({
    blockedId: third.id,
    formerIds: [second.id, 'lee'],
  });
});

test.each([
  ['a flag', 'flags/f', { userId: 'lee' }],
  ['an open report', 'reports/r', { aboutId: 'lee', resolvedAt: null }],
])('%s still leads to the member a year on', async (_, path, data) => {
  await put(path, data);
  await leaveAs();
  await sweepAfter(365);

  const returned = await signInAgain();

  expect((await server.read('formerMembers/lee')).successorId).toBe(returned.id);
});

test('somebody against whom nothing stands is forgotten after 30 days', async () => {
  await leaveAs();

  await sweepAfter(30);

  expect(await server.list('formerMembers')).toEqual([]);
});

test('signing in finishes a deletion that was cut short', async () => {
  await server.addMember({ id: 'lee' });
  await beginDeletion(server.backend.db, 'lee', false);

  await signInAgain();

  expect(await server.list('users')).toMatchObject([{ displayName: '', status: 'active' }]);
});
