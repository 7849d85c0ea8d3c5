import { server } from '@/__tests__/support/server';
import { RESEND_COOLDOWN_MS } from '@/core/signIn/code';
import { HOUR } from '@/core/time/durations';
import { newestCode } from '@/dev/mailbox/client';

const request = (email = 'kim@acme.test') => server.call(null, 'requestCode', { email });

async function useUpTheHour() {
  for (let sent = 0; sent < 5; sent++) {
    await request();
    server.clock.now += RESEND_COOLDOWN_MS;
  }
}

test('mails six digits to the plain address, not to the alias', async () => {
  await request(' Kim+2@Acme.test ');

  expect(server.mailer.sent).toMatchObject([
    { to: 'kim@acme.test', text: expect.stringMatching(/\b\d{6}\b/) },
  ]);
});

test('a code goes ahead of other mail', async () => {
  await request();

  expect(server.mailer.sent).toMatchObject([{ isUrgent: true }]);
});

test.each(['gmail.com', 'GMAIL.com', 'ｇｍａｉｌ.com'])(
  'refuses an address at %s',
  async (domain) => {
    await expect(request(`kim@${domain}`)).rejects.toThrow('Use your work email.');
  },
);

test('refuses a malformed address as an invalid argument', async () => {
  await expect(request('kim.acme.test')).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('stores neither the code nor the address', async () => {
  await request();

  const { docs } = await server.backend.db.collection('signInCodes').get();
  const stored = JSON.stringify(docs.map((doc) => [doc.id, doc.data()]));
  expect(stored).not.toMatch(new RegExp(`kim|\\b${newestCode(server.mailer.sent)}\\b`));
});

test.each(['active', 'removed'])(
  'treats the address of a member who is %s like an unknown one',
  async (status) => {
    await request((await server.addMember({ status })).email);
    await request('nobody@acme.test');

    const [known, unknown] = server.mailer.sent.map(({ text }) => text.replace(/\d{6}/, 'CODE'));
    expect(known).toContain('CODE');
    expect(known).toBe(unknown);
  },
);

test('refuses a resend during the cooldown, also through an alias', async () => {
  await request();

  await expect(request('kim+again@acme.test')).rejects.toThrow('Wait half a minute');
});

test('refuses a sixth code within the hour', async () => {
  await useUpTheHour();

  await expect(request()).rejects.toThrow('too many codes');
});

test('sends codes again an hour later', async () => {
  await useUpTheHour();
  server.clock.now += HOUR;

  await request();

  expect(server.mailer.sent).toHaveLength(6);
});

test('does not count a code that could not be mailed', async () => {
  server.mailer.isDown = true;
  for (let tries = 0; tries < 6; tries++) await expect(request()).rejects.toThrow('is down');
  server.mailer.isDown = false;

  await request();

  expect(server.mailer.sent).toHaveLength(1);
});

test('a code works when the mail server took it without an answer', async () => {
  server.mailer.failures.set('kim@acme.test', 'unconfirmed');
  await request();

  const code = newestCode(server.mailer.sent);

  await expect(
    server.call(null, 'verifyCode', { email: 'kim@acme.test', code }),
  ).resolves.toBeTruthy();
});
