import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { addListed } from '@/dev/testing/directory';

const REQUEST = { companyName: 'Acme', role: 'Head of People' };

const add = (members) => addListed(server.backend.db, members);
const statusOf = (member) => server.call(member, 'readAdminStatus', {});

describe.each([
  ['a plain member', {}, 2, true],
  ['a lapsed admin', { isAdmin: true, emailState: 'lapsed' }, 2, true],
  ['another company’s admin', { isAdmin: true, companyId: 'other' }, 1, false],
])('%s', (_, fields, atLeast, hasOtherAdmin) => {
  let caller;

  beforeEach(async () => {
    [caller] = await add([fields, { isAdmin: true }, { status: 'removed' }]);
  });

  test('learns the size of their own company', async () => {
    expect(await server.call(caller, 'readCompanySize', {})).toEqual({ atLeast });
  });

  test('learns whether their own company has another admin', async () => {
    expect(await statusOf(caller)).toEqual({ hasOtherAdmin, hasOpenRequest: false });
  });

  test('gains nothing by asking for admin rights', async () => {
    await server.call(caller, 'requestAdminRights', REQUEST);

    expect(await server.read(`users/${caller.id}`)).toEqual(caller);
  });
});

test('a member does not learn the size of a large company', async () => {
  const [kim] = await add(range(12).map(() => ({})));

  expect(await server.call(kim, 'readCompanySize', {})).toEqual({ atLeast: 10 });
});

test('an admin whose fellow admin has lapsed is the only one', async () => {
  const [kim] = await add([{ isAdmin: true }, { isAdmin: true, emailState: 'lapsed' }]);

  expect((await statusOf(kim)).hasOtherAdmin).toBe(false);
});

describe('a request', () => {
  let kim;

  beforeEach(async () => {
    kim = await server.addMember();
    await server.call(kim, 'requestAdminRights', REQUEST);
  });

  test('shows as open', async () => {
    expect((await statusOf(kim)).hasOpenRequest).toBe(true);
  });

  test('can be sent again after a lost reply', () =>
    expect(server.call(kim, 'requestAdminRights', REQUEST)).resolves.toBeUndefined());

  test('cannot be changed', () =>
    expect(
      server.call(kim, 'requestAdminRights', { ...REQUEST, companyName: 'Other' }),
    ).rejects.toThrow('Your first request'));
});
