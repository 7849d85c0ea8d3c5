import { server } from '@/__tests__/support/server';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

let kim, admin;

beforeEach(async () => {
  await server.addCompany({ verified: true });
  [kim, admin] = [await server.addMember(), await server.addMember({ isAdmin: true })];
});

const readOffices = async () => (await server.read('companies/acme')).offices;
const offer = (id, member = kim) =>
  server.call(member, 'offerOffice', { id, name: `Office ${id}` });

async function offerAt(north, id) {
  await server.call(kim, 'setSpot', { ...metresNorth(north), source: 'manual' });
  await offer(id);
}

test('lists the member’s pin as an office, with nothing of who offered it', async () => {
  await offer('a');

  expect(await readOffices()).toEqual([{ id: 'a', name: 'Office a', ...HELSINKI }]);
});

test('tells only its author that it is theirs', async () => {
  await offer('a');

  expect(await server.call(kim, 'listOfferedOffices', {})).toEqual({ officeIds: ['a'] });
  expect(await server.call(admin, 'listOfferedOffices', {})).toEqual({ officeIds: [] });
});

test('a retry adds no second office', async () => {
  await offer('a');
  await offer('a');

  expect(await readOffices()).toHaveLength(1);
});

test('another office can’t be replaced through its id', async () => {
  await server.call(admin, 'saveOffice', { id: 'hq', name: 'HQ', ...metresNorth(900) });

  await expect(offer('hq')).rejects.toMatchObject({ code: 'already-exists' });
});

test('a place that is listed already is refused with its name', async () => {
  await offer('a');

  await expect(offer('b', admin)).rejects.toThrow('already listed as Office a');
});

test.each([
  [{ source: 'gps' }, 'Pin your location'],
  [{ source: 'manual', isRough: true }, 'Set the exact place'],
])('a location set with %j is refused', async (fields, message) => {
  await server.call(kim, 'setSpot', { ...HELSINKI, ...fields });

  await expect(offer('a')).rejects.toThrow(message);
});

describe('with two offices offered', () => {
  beforeEach(async () => {
    await offerAt(0, 'a');
    await offerAt(500, 'b');
  });

  test('a third is refused', async () => {
    await expect(offerAt(1000, 'c')).rejects.toThrow('You can share 2 offices');
  });

  test.each([
    ['withdrawOffice', () => kim],
    ['deleteOffice', () => admin],
  ])('%s makes room for another', async (name, caller) => {
    await server.call(caller(), name, { officeId: 'a' });

    await offerAt(1000, 'c');

    expect(await readOffices()).toMatchObject([{ id: 'b' }, { id: 'c' }]);
  });

  test('a colleague can’t withdraw one', async () => {
    const attempt = server.call(await server.addMember(), 'withdrawOffice', { officeId: 'a' });

    await expect(attempt).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('deleting the account forgets the author and keeps the offices', async () => {
    await server.call(kim, 'deleteAccount', { erasesMessages: false });

    expect(await server.list('officeOffers')).toEqual([]);
    expect(await readOffices()).toHaveLength(2);
  });
});
