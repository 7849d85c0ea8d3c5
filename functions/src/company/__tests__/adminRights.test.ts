import { server } from '@/__tests__/support/server';
import { closedDayCalls } from '@/core/calls/closedDays';
import { companyCalls } from '@/core/calls/company';
import { addListed } from '@/dev/testing/directory';

const HQ = { id: 'hq', name: 'HQ', lat: 60.17, lng: 24.94 };
const DAY_OFF = { date: '2027-01-15', officeId: null };

const INPUTS = {
  previewClosedDay: DAY_OFF,
  addClosedDay: DAY_OFF,
  removeClosedDay: DAY_OFF,
  listMembers: { status: 'active', query: '', after: '' },
  countMembers: {},
  readOverview: {},
  exportOverview: {},
  countTeams: {},
  renameTeam: { from: 'Design', to: 'Brand' },
  removeMember: { userId: 'lee' },
  restoreMember: { userId: 'lee' },
  saveOffice: { ...HQ, name: 'Renamed' },
  deleteOffice: { officeId: 'hq' },
};

const callAs = (member, name) => server.call(member, name, INPUTS[name]);
const officesOfAcme = async () => (await server.read('companies/acme')).offices;

beforeEach(async () => {
  await server.addCompany({ verified: true, offices: [HQ] });
  await addListed(server.backend.db, [{ id: 'lee', team: 'Design' }]);
});

describe.each(Object.keys({ ...companyCalls, ...closedDayCalls }))('%s', (name) => {
  test.each([
    ['a plain member', {}],
    ['a lapsed admin', { isAdmin: true, emailState: 'lapsed' }],
    ['an admin of an unverified company', { isAdmin: true, companyId: 'other' }],
  ])('refuses %s', async (_, fields) => {
    const caller = await server.addMember(fields);

    await expect(callAs(caller, name)).rejects.toThrow('Only your company’s admin can do that.');
  });
});

describe('the admin of another company', () => {
  let outsider;

  beforeEach(async () => {
    await server.addCompany({ id: 'other', verified: true });
    outsider = await server.addMember({ isAdmin: true, companyId: 'other' });
  });

  test('lists none of its members', async () => {
    expect((await callAs(outsider, 'listMembers')).members).toEqual([]);
  });

  test('counts none of its members', async () => {
    expect(await callAs(outsider, 'countMembers')).toEqual({ count: 0 });
  });

  test('closes none of its days', async () => {
    await callAs(outsider, 'addClosedDay');

    expect((await server.read('companies/acme')).closedDays).toEqual([]);
  });

  test('counts none of its teams', async () => {
    expect((await callAs(outsider, 'countTeams')).teams).toEqual([
      { name: outsider.team, memberCount: 1 },
    ]);
  });

  test('renames none of its teams', async () => {
    await callAs(outsider, 'renameTeam');

    expect((await server.read('users/lee')).team).toBe('Design');
  });

  test.each(['removeMember', 'restoreMember'])('finds nobody for %s', (name) =>
    expect(callAs(outsider, name)).rejects.toMatchObject({ code: 'not-found' }),
  );

  test.each(['saveOffice', 'deleteOffice'])('changes none of its offices with %s', async (name) => {
    await callAs(outsider, name);

    expect(await officesOfAcme()).toEqual([HQ]);
  });
});

describe('its own admin', () => {
  test('saves an office', async () => {
    await callAs(await server.addMember({ isAdmin: true }), 'saveOffice');

    expect(await officesOfAcme()).toEqual([INPUTS.saveOffice]);
  });

  test('deletes an office', async () => {
    await callAs(await server.addMember({ isAdmin: true }), 'deleteOffice');

    expect(await officesOfAcme()).toEqual([]);
  });
});
