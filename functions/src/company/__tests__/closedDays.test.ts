import { kim, lee, openDaysOf, post, statesOf } from '@/__tests__/support/colleagues';
import { withTrigger } from '@/__tests__/support/deliver';
import { server } from '@/__tests__/support/server';
import { DAY, HOUR } from '@/core/time/durations';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { slotsFollowCompany } from '@/functions/src/slots/slotsFollowCompany';

let admin, remote;

const day = (date, officeId = null) => ({ date: `2027-01-${date}`, officeId });
const close = (...closed) =>
  withTrigger(slotsFollowCompany, 'companies/acme', () =>
    server.call(admin, 'addClosedDay', day(...closed)),
  );

// Kim and Lee are matched on both Mondays at the office. Their remote colleague has open slots.
beforeEach(async () => {
  await server.addCompany({ verified: true, offices: [{ id: 'main', name: 'Main', ...HELSINKI }] });
  admin = await server.addMember({ isAdmin: true });
  remote = await server.addMember(metresNorth(5000));
  for (const member of [kim, lee]) await post(member);
  await post(remote, { repeats: true });
});

test('the admin is told how much a closed day would end', async () => {
  expect(await server.call(admin, 'previewClosedDay', day(18))).toEqual({
    matches: 1,
    openSlots: 1,
  });
});

test('closing a day withdraws its open slots', async () => {
  await close(18);

  expect(await openDaysOf(remote)).toEqual([11]);
});

test('closing a day ends its matches, and reopens none of their slots', async () => {
  await close(18);

  expect([...(await statesOf(kim)), ...(await statesOf(lee))]).toEqual([
    'matched',
    'cancelled',
    'matched',
    'cancelled',
  ]);
});

test('a partner at another company gets their slot back', async () => {
  const guest = await server.addMember({ companyId: 'globex' });
  await server.addMatch([kim, guest], { date: '2027-01-19', target: 'open' });

  await close(19);

  expect(await statesOf(guest)).toEqual(['open']);
});

test('a meal that is over is not cancelled', async () => {
  server.clock.now += 4 * HOUR;

  await close(11);

  expect(await statesOf(kim)).toEqual(['matched', 'matched']);
});

test('a damaged slot keeps no other open on a closed day', async () => {
  await server.backend.db
    .doc('slots/damaged')
    .set({ companyId: 'acme', date: '2027-01-18', state: 'open', createdAt: 0 });

  await expect(close(18)).rejects.toThrow('failed');

  expect(await statesOf(kim)).toEqual(['matched', 'cancelled']);
});

test('closing a day counts against nobody', async () => {
  await close(18);

  expect((await server.list('users')).flatMap(({ cancellations }) => cancellations)).toEqual([]);
});

test('closing one office leaves the slots elsewhere', async () => {
  await close(18, 'main');

  expect([await statesOf(kim), await statesOf(remote)]).toEqual([
    ['matched', 'cancelled'],
    ['open', 'open'],
  ]);
});

test('a routine skips a closed day', async () => {
  await close(25);
  server.clock.now += DAY;

  await server.sweep();

  expect(await openDaysOf(remote)).toEqual([18]);
});

test('a routine fills a day that was opened again', async () => {
  await close(18);
  await server.call(admin, 'removeClosedDay', day(18));
  server.clock.now += DAY;

  await server.sweep();

  expect(await openDaysOf(remote)).toEqual([18, 25]);
});

test('a member can still post on a closed day', async () => {
  await close(19);

  await post(kim, { weekdays: [2] });

  expect(await openDaysOf(kim)).toEqual([12, 19]);
});
