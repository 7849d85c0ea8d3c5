import { server } from '@/__tests__/support/server';
import { HELSINKI } from '@/dev/testing/fixtures';

const CANTEEN = { id: 'canteen', name: 'Canteen', officeId: 'hq', note: 'by the tray return' };

let admin, lee;

beforeEach(async () => {
  await server.addCompany({ verified: true, offices: [{ id: 'hq', name: 'HQ', ...HELSINKI }] });
  [admin, lee] = [await server.addMember({ isAdmin: true }), await server.addMember()];
  await server.call(admin, 'saveCompanyPlace', CANTEEN);
});

async function proposeCanteenTo(partner) {
  const { id: matchId } = await server.addMatch([lee, partner]);
  const place = { companyPlaceId: 'canteen' };
  await server.call(lee, 'proposePlace', { matchId, proposalId: 'place', place });
  return (await server.read(`matches/${matchId}`)).placeProposal.choice;
}

test('a proposal has the office’s pin and says where to meet', async () => {
  expect(await proposeCanteenTo(admin)).toMatchObject({
    name: 'Canteen, HQ (by the tray return)',
    position: HELSINKI,
  });
});

test('it can’t be proposed to somebody from another company', async () => {
  const guest = await server.addMember({ companyId: 'globex' });

  await expect(proposeCanteenTo(guest)).rejects.toMatchObject({ code: 'not-found' });
});

test.each([
  ['deleteCompanyPlace', { placeId: 'canteen' }],
  ['deleteOffice', { officeId: 'hq' }],
])('it can’t be proposed after %s', async (name, input) => {
  await server.call(admin, name, input);

  await expect(proposeCanteenTo(admin)).rejects.toThrow('no longer listed');
});

test('saving it again replaces it', async () => {
  await server.call(admin, 'saveCompanyPlace', { ...CANTEEN, note: '  at the  door ' });

  expect((await server.read('companies/acme')).places).toEqual([
    { ...CANTEEN, note: 'at the door' },
  ]);
});

test.each([
  [{ name: ' CANTEEN' }, 'has that name'],
  [{ name: ' ' }, 'Give the place a name'],
  [{ officeId: 'gone' }, 'Choose another'],
])('a second place with %j is refused', async (fields, message) => {
  const saving = server.call(admin, 'saveCompanyPlace', { ...CANTEEN, id: 'second', ...fields });

  await expect(saving).rejects.toThrow(message);
});

test.each([
  ['saveCompanyPlace', CANTEEN],
  ['deleteCompanyPlace', { placeId: 'canteen' }],
])('only an admin can %s', async (name, input) => {
  await expect(server.call(lee, name, input)).rejects.toMatchObject({ code: 'permission-denied' });
});
