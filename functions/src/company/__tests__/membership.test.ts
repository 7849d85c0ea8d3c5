import { server } from '@/__tests__/support/server';
import { followMembership } from '@/functions/src/company/membership';

let admin, lee;

beforeEach(async () => {
  await server.addCompany({ verified: true });
  admin = await server.addMember({ isAdmin: true });
  lee = await server.addMember({ id: 'lee', photoUrl: 'photos/lee' });
});

/** Changes Lee, and returns the delivery of that event. */
async function eventOf(change) {
  const ref = server.backend.db.doc('users/lee');
  const before = await ref.get();
  await change(ref);
  const after = await ref.get();
  return () => followMembership.run(server.backend, { before, after });
}

const write = (fields) => eventOf((ref) => ref.update(fields));
const askToRemove = (userId = 'lee') =>
  eventOf(() => server.call(admin, 'removeMember', { userId }));
const remove = async () => (await askToRemove())();
const restore = () => server.call(admin, 'restoreMember', { userId: 'lee' });

test('a removal locks the member out at once', async () => {
  await askToRemove();

  await expect(server.call(lee, 'listTeams', {})).rejects.toThrow('no longer has access');
});

test('a removal gives the partner their slot back, and counts against nobody', async () => {
  await server.addMatch([lee, admin]);

  await remove();

  expect(await server.list('slots')).toMatchObject([{ userId: admin.id, state: 'open' }]);
  expect(await server.list('users')).toMatchObject([{ cancellations: [] }, { cancellations: [] }]);
});

test('a removal erases the position, also that of past slots', async () => {
  await server.addSlot(lee, { date: '2026-12-01', state: 'expired' });

  await remove();

  expect(await server.read('users/lee')).toMatchObject({ lat: null, lng: null });
  expect(await server.list('slots')).toEqual([]);
});

test('a removal erases the photo', async () => {
  await server.backend.db.doc('photos/lee').set({ ownerId: 'lee', jpegBase64: '/9j/' });

  await remove();

  expect(await server.list('photos')).toEqual([]);
});

test('an admin cannot be removed', () =>
  expect(askToRemove(admin.id)).rejects.toThrow('To remove an admin'));

test('a restored member has access again', async () => {
  await remove();

  await restore();

  await expect(server.call(lee, 'listTeams', {})).resolves.toHaveProperty('teams');
});

test('removing and restoring lifts no suspension', async () => {
  await write({ status: 'suspended' });

  await remove();
  await restore();

  expect((await server.read('users/lee')).status).toBe('suspended');
});

test('a removal erases the slots of a member who was suspended before', async () => {
  await server.addSlot(lee, { date: '2026-12-01', state: 'expired' });
  await write({ status: 'suspended' });

  await remove();

  expect(await server.list('slots')).toEqual([]);
});

test('a restore that overtakes the removal’s event still ends the matches', async () => {
  await server.addMatch([lee, admin]);
  const deliver = await askToRemove();

  await restore();
  await deliver();

  expect(await server.list('matches')).toMatchObject([{ state: 'cancelled' }]);
});

test('a second restore leaves what the member has posted since the first', async () => {
  await remove();
  await restore();
  const slot = await server.addSlot(lee);

  await restore();

  expect(await server.list('slots')).toEqual([slot]);
});

test.each(['suspended', 'removed'])('becoming %s ends the upcoming matches', async (status) => {
  await server.addMatch([lee, admin]);
  const deliver = await write({ status });

  await deliver();

  expect(await server.list('matches')).toMatchObject([{ state: 'cancelled' }]);
});

test('the list shows the newest name, in whatever order the edits are delivered', async () => {
  const deliverOlder = await write({ displayName: 'Older' });
  const deliverNewer = await write({ displayName: 'Newer' });

  await deliverNewer();
  await deliverOlder();

  expect((await server.read('directory/lee')).member.displayName).toBe('Newer');
});

test('an edit that is delivered after a deletion lists nobody', async () => {
  const deliver = await write({ displayName: 'Lee' });
  await server.call(lee, 'deleteAccount', { erasesMessages: false });

  await deliver();

  expect(await server.list('directory')).toEqual([]);
});

test.each(['suspended', 'removed'])('becoming %s ends the member’s sessions', async (status) => {
  const { auth } = server.backend;
  await auth.importUsers([{ uid: 'lee' }]);
  const revoke = jest.spyOn(auth, 'revokeRefreshTokens');
  const deliver = await write({ status });

  await deliver();

  expect(revoke).toHaveBeenCalledWith('lee');
});
