import { range } from 'es-toolkit';

import { admin } from '@/__tests__/admin/operator';
import { server } from '@/__tests__/support/server';
import {
  CODE_LENGTH,
  LONG_CODE_LENGTH,
  MAX_ATTEMPTS,
  MAX_CODES_AN_HOUR,
  RESEND_COOLDOWN_MS,
} from '@/core/signIn/code';
import { DAY } from '@/core/time/durations';
import { newestCode } from '@/dev/mailbox/client';
import { handlers } from '@/functions/src/features';
import { budgetsOf, LIMITS } from '@/functions/src/signIn/budgets';

const OFFICE = '203.0.113.7';
const HOME = '198.51.100.1';
const KIM = 'kim@acme.test';
const NEWCOMER = 'new@acme.test';

const callFrom = (forwardedFor, name, data) =>
  handlers[name](server.backend, { data, forwardedFor });
const request = (email, from = OFFICE) => callFrom(from, 'requestCode', { email });
const verify = (email, code = newestCode(server.mailer.sent)) =>
  callFrom(OFFICE, 'verifyCode', { email, code });

async function guessWrong(email) {
  const code = newestCode(server.mailer.sent.filter(({ to }) => to === email));
  return verify(email, code === '000000' ? '111111' : '000000').catch(({ message }) => message);
}

async function useUp(kind, scope, { left = 0 } = {}) {
  const budgets = await budgetsOf(server.backend, KIM, OFFICE);
  const { id, key, limit } = budgets[kind].find((budget) => budget.scope === scope);
  await server.backend.db.doc(`signInBudgets/${id}`).set({ id, key, used: limit - left });
}

async function countsOf(kind) {
  const counts = await server.list('signInBudgets');
  return counts.filter(({ id }) => id.startsWith(kind)).map(({ used }) => used);
}

beforeEach(() => server.addMember({ id: 'kim' }));

describe('unused codes', () => {
  test('a code counts against its caller, its company and everybody', async () => {
    await request(NEWCOMER);

    expect(await countsOf('unusedCodes')).toEqual([1, 1, 1]);
  });

  test('a code stops counting once it is used', async () => {
    await request(NEWCOMER);

    await verify(NEWCOMER);

    expect(await countsOf('unusedCodes')).toEqual([0, 0, 0]);
  });

  test('a mail outage uses up nothing', async () => {
    server.mailer.isDown = true;

    await expect(request(NEWCOMER)).rejects.toThrow('is down');

    expect(await countsOf('unusedCodes')).toEqual([0, 0, 0]);
  });

  test('a made-up mailbox counts', async () => {
    server.mailer.failures.set(NEWCOMER, 'noMailbox');

    await expect(request(NEWCOMER)).rejects.toThrow('does not exist');

    expect(await countsOf('unusedCodes')).toEqual([1, 1, 1]);
  });

  test('a caller past their budget gets no code for any company', async () => {
    await useUp('unusedCodes', 'caller');

    await expect(request('new@other.test')).rejects.toThrow('Your network');
  });

  test('one caller’s budget stops no other caller', async () => {
    await useUp('unusedCodes', 'caller');

    await request(NEWCOMER, HOME);

    expect(server.mailer.sent).toHaveLength(1);
  });

  describe.each(['company', 'overall'])('past the %s budget', (scope) => {
    beforeEach(() => useUp('unusedCodes', scope));

    test('a newcomer is told that no code is sent', async () => {
      await expect(request(NEWCOMER, HOME)).rejects.toThrow('New accounts are paused');

      expect(server.mailer.sent).toEqual([]);
    });

    test('a member still signs in', async () => {
      await request(KIM);

      await expect(verify(KIM)).resolves.toHaveProperty('token');
    });

    test('asking who has an account uses up the caller’s budget', async () => {
      await useUp('unusedCodes', 'caller', { left: 1 });
      await expect(request(NEWCOMER)).rejects.toThrow('New accounts are paused');

      await expect(request(KIM)).rejects.toThrow('Your network');
    });

    test.each([
      ['the operator’s reset', () => admin('domain', 'reset-limits', 'acme.test')],
      ['a day', () => (server.clock.now += DAY)],
    ])('newcomers get codes again after %s', async (_, relief) => {
      await relief();

      await request(NEWCOMER);

      expect(server.mailer.sent).toHaveLength(1);
    });
  });
});

describe('wrong guesses', () => {
  test('a month of guessing gets into a company of 10,000 less than once in 100', () => {
    const { limit, windowMs } = LIMITS.wrongGuesses.company;
    const windows = (31 * DAY) / windowMs + 1;
    const longCodes = 10_000 * MAX_CODES_AN_HOUR * 24 * 31 + LIMITS.unusedCodes.company.limit * 32;

    const chance =
      (limit * windows) / 10 ** CODE_LENGTH + (longCodes * MAX_ATTEMPTS) / 10 ** LONG_CODE_LENGTH;

    expect(chance).toBeLessThan(0.01);
  });

  test('parallel guesses at different addresses cannot pass the budget', async () => {
    const addresses = range(3).map((index) => `guess${index}@acme.test`);
    for (const address of addresses) await request(address);
    await useUp('wrongGuesses', 'company', { left: 1 });

    const answers = await Promise.all(addresses.map(guessWrong));

    expect(answers.filter((answer) => answer.includes('not right'))).toHaveLength(1);
  });

  test('the domains of one company share its budget', async () => {
    await admin('company', 'join', 'acme.test', 'acme-labs.test');
    await useUp('wrongGuesses', 'company');

    expect(await request('new@acme-labs.test')).toEqual({ codeLength: LONG_CODE_LENGTH });
  });

  test('guesses at one company leave the codes of another short', async () => {
    await useUp('wrongGuesses', 'company');

    expect(await request('oli@other.test')).toEqual({ codeLength: CODE_LENGTH });
  });

  describe.each(['caller', 'company', 'overall'])('past the %s budget', (scope) => {
    beforeEach(async () => {
      await request(KIM);
      await useUp('wrongGuesses', scope);
    });

    test('no short code works, not even the right one', () =>
      expect(verify(KIM)).rejects.toThrow('Ask for a new one'));

    test('a member signs in with a long code', async () => {
      server.clock.now += RESEND_COOLDOWN_MS;
      await request(KIM);

      expect(newestCode(server.mailer.sent)).toHaveLength(LONG_CODE_LENGTH);
      await expect(verify(KIM)).resolves.toHaveProperty('token');
    });
  });
});
