import { omit } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { EMAIL_LAPSED } from '@/core/signIn/confirmation';
import { DAY } from '@/core/time/durations';
import { newestCode } from '@/dev/mailbox/client';
import { aPost } from '@/dev/testing/slots';
import { remindToConfirmEmail } from '@/functions/src/company/leavers';
import { triggers } from '@/functions/src/features';

let kim;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
});

const stateOfKim = async () => (await server.read('users/kim')).emailState;
const refOfKim = () => server.backend.db.doc('users/kim');

function sweepAfter(days) {
  server.clock.now += days * DAY;
  return server.sweep();
}

async function enterCode() {
  const before = await refOfKim().get();
  await server.call(kim, 'requestCode', { email: kim.email });
  await server.call(kim, 'verifyCode', { email: kim.email, code: newestCode(server.mailer.sent) });
  const change = { before, after: await refOfKim().get() };
  for (const { document, run } of Object.values(triggers)) {
    if (document.startsWith('users/')) await run(server.backend, change);
  }
}

describe('the reminder', () => {
  test('is not sent more than two weeks ahead', async () => {
    await sweepAfter(75);

    expect(server.mailer.sent).toEqual([]);
  });

  test('is sent once, with the date', async () => {
    await sweepAfter(76);
    await sweepAfter(1);

    expect(server.mailer.sent).toMatchObject([
      { to: kim.email, subject: 'Confirm your work email before Sun 11 Apr' },
    ]);
  });

  test('is sent after a mail outage', async () => {
    server.mailer.isDown = true;
    server.clock.now += 76 * DAY;
    await expect(remindToConfirmEmail(server.backend, Infinity)).rejects.toThrow('failed');
    server.mailer.isDown = false;

    await sweepAfter(0);

    expect(server.mailer.sent).toHaveLength(1);
  });

  test.each([
    ['noMailbox', 'lapsed'],
    ['refused', 'reminded'],
  ])('that fails with %s leaves the member %s', async (failure, state) => {
    server.mailer.failures.set(kim.email, failure);

    await sweepAfter(76);

    expect(await stateOfKim()).toBe(state);
  });
});

test.each([
  [89, 'reminded'],
  [90, 'lapsed'],
])('after %i days a member is %s', async (days, state) => {
  await sweepAfter(days);

  expect(await stateOfKim()).toBe(state);
});

test('entering a code starts the 90 days again', async () => {
  await sweepAfter(80);
  await enterCode();

  await sweepAfter(75);

  expect(await stateOfKim()).toBe('confirmed');
});

test('a member of format 1 counts from the upgrade', async () => {
  await refOfKim().set(omit({ ...kim, createdAt: 0 }, ['emailState', 'confirmEmailBy']));

  await sweepAfter(10);

  expect((await server.read('users/kim')).confirmEmailBy).toBe(server.clock.now + 90 * DAY);
});

describe('a lapsed member', () => {
  test('cannot post', async () => {
    await refOfKim().update(EMAIL_LAPSED);

    await expect(server.call(kim, 'postSlots', aPost())).rejects.toThrow('Confirm your work email');
  });

  describe('with a slot that fits a colleague’s', () => {
    beforeEach(async () => {
      await refOfKim().update(EMAIL_LAPSED);
      await server.addSlot(kim);
      await server.addSlot(await server.addMember());
      await sweepAfter(0);
    });

    test('is not matched', async () => {
      expect(await server.list('matches')).toEqual([]);
    });

    test('is matched once they have entered a code', async () => {
      await enterCode();
      await sweepAfter(0);

      expect(await server.list('matches')).toHaveLength(1);
    });
  });

  describe('with a repeat', () => {
    const openSlots = async () =>
      (await server.list('slots')).filter(({ state }) => state === 'open');

    beforeEach(async () => {
      await server.call(kim, 'postSlots', aPost({ weekdays: [3], repeats: true }));
      await refOfKim().update(EMAIL_LAPSED);
      await sweepAfter(14);
    });

    test('gets no new slots', async () => {
      expect(await openSlots()).toEqual([]);
    });

    test('has its slots back once they have entered a code', async () => {
      await enterCode();
      await sweepAfter(0);

      expect(await openSlots()).toHaveLength(2);
    });
  });
});
