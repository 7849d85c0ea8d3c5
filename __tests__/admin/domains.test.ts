import { server } from '@/__tests__/support/server';

import { admin } from './operator';

const request = (email) => server.call(null, 'requestCode', { email });

test('an allowed domain signs in although the lists refuse it', async () => {
  await admin('domain', 'allow', 'hey.com');

  await request('kim@hey.com');

  expect(server.mailer.sent).toHaveLength(1);
});

test.each(['kim@post.test', 'kim@eu.post.test'])('refusing post.test stops %s', async (email) => {
  await admin('domain', 'refuse', 'Post.test');

  await expect(request(email)).rejects.toThrow('Use your work email.');
});

test('the rule for a subdomain comes before its parent’s', async () => {
  await admin('domain', 'refuse', 'post.test');
  await admin('domain', 'allow', 'staff.post.test');

  await request('kim@staff.post.test');

  expect(server.mailer.sent).toHaveLength(1);
});

test('the members at a refused domain lapse', async () => {
  await server.addMember({ id: 'kim', companyId: 'post' });

  await admin('domain', 'refuse', 'post.test');

  expect((await server.read('users/kim')).emailState).toBe('lapsed');
});

test('a verified company signs in although the lists have come to refuse it', async () => {
  await server.addCompany({ emailDomain: 'hey.com', verified: true });

  await request('kim@hey.com');

  expect(server.mailer.sent).toHaveLength(1);
});

test('the list shows the latest decision', async () => {
  await admin('domain', 'refuse', 'post.test');
  await admin('domain', 'allow', 'post.test');

  expect(await admin('domain', 'list')).toMatch(/post\.test\s+Is\s+allowed$/);
});
