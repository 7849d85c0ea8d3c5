import { server } from '@/__tests__/support/server';

import { admin } from './operator';

let kim;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  await server.call(kim, 'requestAdminRights', { companyName: 'Acme Oy', role: 'Head of People' });
});

const nameOfCompany = async () => (await server.read('companies/acme')).name;

test('the list shows who asks, in which role and for which company', async () => {
  expect(await admin('requests', 'list')).toMatch(/kim@acme\.test.*Head of People.*Acme Oy/s);
});

test('one command gives the member admin rights', async () => {
  await admin('requests', 'grant', kim.email);

  await expect(server.call(kim, 'countMembers', {})).resolves.toHaveProperty('count');
});

test.each([
  [[], 'Acme Oy'],
  [['Acme'], 'Acme'],
])('granting with %j names the company %s', async (chosenName, name) => {
  await admin('requests', 'grant', kim.email, ...chosenName);

  expect(await nameOfCompany()).toBe(name);
});

test('granting does not rename a verified company', async () => {
  await server.addCompany({ name: 'Acme', verified: true });

  await admin('requests', 'grant', kim.email);

  expect(await nameOfCompany()).toBe('Acme');
});

test.each(['grant', 'decline'])('%s closes the request', async (command) => {
  await admin('requests', command, kim.email);

  expect(await admin('requests', 'list')).toBe('There are none.');
});
