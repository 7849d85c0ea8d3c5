import { server } from '@/__tests__/support/server';
import { findOrCreateUser } from '@/functions/src/signIn/findOrCreateUser';

import { admin } from './operator';

test('verifying names the company, also on its members’ cards', async () => {
  const match = await server.addMatch([
    await server.addMember({ id: 'kim' }),
    await server.addMember(),
  ]);

  await admin('company', 'verify', ' @ACME.test', 'Acme Oy');

  expect(await server.read('companies/acme')).toMatchObject({ name: 'Acme Oy', verified: true });
  expect((await server.read(`matches/${match.id}`)).cards.kim.companyName).toBe('Acme Oy');
});

test('webmail cannot be made a company', () =>
  expect(admin('company', 'verify', 'gmail.com', 'Gmail')).rejects.toThrow('not a work domain'));

test('a joined domain signs its people in to the company', async () => {
  await server.addCompany();

  await admin('company', 'join', 'acme.test', 'acme-labs.test');

  expect((await findOrCreateUser(server.backend, 'new@acme-labs.test')).companyId).toBe('acme');
});

test('joining moves the domain’s members, without their admin rights', async () => {
  await server.addCompany();
  await server.addMember({ id: 'oli', companyId: 'other', isAdmin: true });

  await admin('company', 'join', 'acme.test', 'other.test');

  expect(await server.read('users/oli')).toMatchObject({ companyId: 'acme', isAdmin: false });
});

test('a verified company cannot be joined to another by a slip', async () => {
  await server.addCompany();
  await server.addCompany({ id: 'other', verified: true });

  await expect(admin('company', 'join', 'acme.test', 'other.test')).rejects.toThrow(
    'Unverify it first',
  );
});

test('admin rights are granted by address, however it is typed', async () => {
  await server.addCompany({ verified: true });
  await server.addMember({ id: 'kim' });

  await admin('member', 'grant-admin', 'Kim+x@Acme.test');

  expect((await server.read('users/kim')).isAdmin).toBe(true);
});

test('admin rights need a verified company', async () => {
  await server.addMember({ id: 'kim' });

  await expect(admin('member', 'grant-admin', 'kim')).rejects.toThrow('Verify acme.test first.');
});

test.each([
  ['member', 'revoke-admin', 'kim'],
  ['company', 'unverify', 'acme.test'],
])('%s %s ends admin rights at once', async (...command) => {
  await server.addCompany({ verified: true });
  const kim = await server.addMember({ id: 'kim', isAdmin: true });

  await admin(...command);

  await expect(server.call(kim, 'countMembers', {})).rejects.toThrow('Only your company’s admin');
});

test('verifying again gives nobody their admin rights back', async () => {
  await server.addCompany({ verified: true });
  const kim = await server.addMember({ isAdmin: true });
  await admin('company', 'unverify', 'acme.test');

  await admin('company', 'verify', 'acme.test', 'Acme');

  await expect(server.call(kim, 'countMembers', {})).rejects.toThrow('Only your company’s admin');
});

test('a removed member cannot be made an admin', async () => {
  await server.addCompany({ verified: true });
  await server.addMember({ id: 'kim', status: 'removed' });

  await expect(admin('member', 'grant-admin', 'kim')).rejects.toThrow('is removed');
});

test('somebody without an account is told to sign in first', () =>
  expect(admin('member', 'grant-admin', 'new@acme.test')).rejects.toThrow('must sign in first'));
