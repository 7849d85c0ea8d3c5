import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { RESEND_COOLDOWN_MS } from '@/core/signIn/code';
import { MINUTE } from '@/core/time/durations';
import { newestCode } from '@/dev/mailbox/client';

const KIM = 'kim@acme.test';

async function mailedCode(email = KIM) {
  await server.call(null, 'requestCode', { email });
  return newestCode(server.mailer.sent);
}

const verify = (code, email = KIM) => server.call(null, 'verifyCode', { email, code });
const signIn = async (email = KIM) => verify(await mailedCode(email), email);
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const guessWrong = (code, times) =>
  Promise.allSettled(range(times).map(() => verify(otherThan(code))));

test('the first sign-in creates the member in the company of their domain', async () => {
  await signIn();

  const [company] = await server.list('companies');
  expect(company).toMatchObject({ emailDomain: 'acme.test', verified: false });
  expect(await server.list('users')).toMatchObject([
    { email: KIM, companyId: company.id, isAdmin: false },
  ]);
});

test('the token is for that member', async () => {
  const { token } = await signIn();

  const claims = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  expect(await server.list('users')).toMatchObject([{ authId: claims.uid }]);
});

test('an alias signs in to the same account', async () => {
  await signIn();
  await signIn('KIM+lunch@acme.test');

  expect(await server.list('users')).toHaveLength(1);
});

test('colleagues who sign in at once share one company', async () => {
  const kim = await mailedCode();
  const lee = await mailedCode('lee@acme.test');

  await Promise.all([verify(kim), verify(lee, 'lee@acme.test')]);

  expect(await server.list('companies')).toHaveLength(1);
});

test('a subdomain is a company of its own', async () => {
  await signIn();
  await signIn('lee@alumni.acme.test');

  expect(await server.list('companies')).toHaveLength(2);
});

test('both spellings of an international domain are one company', async () => {
  await signIn('kim@bücher.test');
  await signIn('lee@xn--bcher-kva.test');

  expect(await server.list('companies')).toHaveLength(1);
});

test('refuses a wrong code', async () => {
  await expect(verify(otherThan(await mailedCode()))).rejects.toThrow('not right');
});

test('a code works once', async () => {
  const code = await mailedCode();
  await verify(code);

  await expect(verify(code)).rejects.toThrow('expired');
});

test('a code expires after ten minutes', async () => {
  const code = await mailedCode();
  server.clock.now += 10 * MINUTE;

  await expect(verify(code)).rejects.toThrow('expired');
});

test('the fifth attempt still works', async () => {
  const code = await mailedCode();
  await guessWrong(code, 4);

  await expect(verify(code)).resolves.toHaveProperty('token');
});

test('five wrong guesses made in parallel end the code', async () => {
  const code = await mailedCode();
  await guessWrong(code, 5);

  await expect(verify(code)).rejects.toThrow('too many tries');
});

test('a resend that could not be mailed leaves the earlier code working', async () => {
  const code = await mailedCode();
  server.clock.now += RESEND_COOLDOWN_MS;
  server.mailer.isDown = true;
  await expect(mailedCode()).rejects.toThrow('is down');

  await expect(verify(code)).resolves.toHaveProperty('token');
});

test('a guess at a resend that could not be mailed leaves the earlier code working', async () => {
  const code = await mailedCode();
  server.clock.now += RESEND_COOLDOWN_MS;
  jest.spyOn(server.mailer, 'send').mockImplementationOnce(async () => {
    await guessWrong(code, 1);
    throw new Error('The mail server is down.');
  });
  await expect(mailedCode()).rejects.toThrow('is down');

  await expect(verify(code)).resolves.toHaveProperty('token');
});

test('of two requests with one code, only one gets a token', async () => {
  await server.addMember({ email: KIM });
  const code = await mailedCode();

  const results = await Promise.allSettled([verify(code), verify(code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a failure to sign the token leaves the code working', async () => {
  const code = await mailedCode();
  jest.spyOn(server.backend.auth, 'createCustomToken').mockRejectedValueOnce(new Error('No role'));
  await expect(verify(code)).rejects.toThrow('No role');

  await expect(verify(code)).resolves.toHaveProperty('token');
});

test.each(['removed', 'suspended'])(
  'a %s member signs in, and stays locked out',
  async (status) => {
    const kim = await server.addMember({ email: KIM, status });

    await expect(signIn()).resolves.toHaveProperty('token');

    await expect(server.call(kim, 'listTeams', {})).rejects.toThrow('no longer has access');
  },
);
