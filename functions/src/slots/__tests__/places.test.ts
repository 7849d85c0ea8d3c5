import { kim, lee, post, slotsOf, statesOf } from '@/__tests__/support/colleagues';
import { withTrigger } from '@/__tests__/support/deliver';
import { server } from '@/__tests__/support/server';
import { MAX_SAVED_PLACES } from '@/core/location/savedPlaces';
import { DAY } from '@/core/time/durations';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';
import { slotsFollowCompany } from '@/functions/src/slots/slotsFollowCompany';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const NEARBY = metresNorth(2000, LONDON);

const savePlace = (fields = {}) =>
  server.call(kim, 'saveOwnPlace', { id: 'studio', name: 'Studio', ...LONDON, ...fields });
const addLondoner = () => server.addMember({ ...LONDON, timeZone: 'Europe/London' });

beforeEach(() =>
  server.addCompany({
    verified: true,
    offices: [
      { id: 'helsinki', name: 'Helsinki', ...HELSINKI },
      { id: 'london', name: 'London', ...LONDON },
    ],
  }),
);

test('Tuesdays at one office and Thursdays at another are matched at each, on its own clock', async () => {
  await server.addSlot(lee, { date: '2027-01-12' });
  await server.addSlot(await addLondoner(), { date: '2027-01-14' });

  await post(kim, { weekdays: [2] }, { placeId: 'helsinki' });
  await post(kim, { weekdays: [4] }, { placeId: 'london' });

  const starts = (await server.list('matches')).map(({ window }) =>
    new Date(window.startsAt).toISOString(),
  );
  expect(starts.sort()).toEqual(['2027-01-12T10:00:00.000Z', '2027-01-14T12:00:00.000Z']);
});

test('slots follow their office when an admin moves it', async () => {
  const admin = await server.addMember({ isAdmin: true });
  await post(kim, {}, { placeId: 'london' });

  await withTrigger(slotsFollowCompany, 'companies/acme', () =>
    server.call(admin, 'saveOffice', { id: 'london', name: 'London', ...NEARBY }),
  );

  expect(await slotsOf(kim)).toMatchObject([NEARBY, NEARBY]);
});

test('a repeated event of an office’s move leaves out the members who have followed it', async () => {
  const admin = await server.addMember({ isAdmin: true });
  await server.addSlot(kim, { date: '2026-12-21', state: 'expired', placeId: 'london' });
  await post(kim, {}, { placeId: 'london' });
  const company = server.backend.db.doc('companies/acme');
  const before = await company.get();
  await server.call(admin, 'saveOffice', { id: 'london', name: 'London', ...NEARBY });
  const event = { before, after: await company.get() };
  await slotsFollowCompany.run(server.backend, event);
  const transactions = jest.spyOn(server.backend.db, 'runTransaction');

  await slotsFollowCompany.run(server.backend, event);

  expect(transactions).not.toHaveBeenCalled();
});

test('nobody posts at another member’s saved place', async () => {
  await savePlace();

  await expect(post(lee, {}, { placeId: 'studio' })).rejects.toMatchObject({ code: 'not-found' });
});

test('one saved place too many is refused', async () => {
  for (let count = 0; count < MAX_SAVED_PLACES; count++)
    await savePlace({ id: `p${count}`, name: `Place ${count}` });

  await expect(savePlace()).rejects.toThrow('You can save up to 5 locations.');
});

test('saving a place uses up one of the day’s moves', async () => {
  for (let count = 0; count < 20; count++) await savePlace();

  await expect(server.call(kim, 'setSpot', { ...LONDON, source: 'manual' })).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});

describe('a routine at a saved place', () => {
  beforeEach(async () => {
    await savePlace();
    await server.addSlot(await addLondoner());
    await post(kim, { repeats: true }, { placeId: 'studio' });
  });

  test('is matched there', async () => {
    expect(await statesOf(kim)).toEqual(['matched', 'open']);
  });

  test('stays there when its owner moves', async () => {
    await server.call(kim, 'setSpot', { ...metresNorth(900), source: 'manual' });

    await markOpenSlotsDue(server.backend, kim.id);

    expect(await slotsOf(kim)).toMatchObject([LONDON, LONDON]);
  });

  test('takes only its open slots along when the place moves', async () => {
    await savePlace(NEARBY);

    expect(await slotsOf(kim)).toMatchObject([LONDON, NEARBY]);
  });

  test('stays there when the place is deleted', async () => {
    await server.call(kim, 'deleteOwnPlace', { placeId: 'studio' });
    server.clock.now += DAY;

    await server.sweep();

    expect(await slotsOf(kim)).toMatchObject([LONDON, LONDON, LONDON]);
  });

  test('is erased with the place when its owner is removed', async () => {
    await server.call(await server.addMember({ isAdmin: true }), 'removeMember', {
      userId: kim.id,
    });

    expect((await server.read('users/kim')).savedPlaces).toEqual([]);
  });
});
