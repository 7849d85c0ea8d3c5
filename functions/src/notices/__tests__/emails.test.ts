import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { HOUR, MINUTE } from '@/core/time/durations';
import { mailTo } from '@/dev/mailbox/client';
import { LOOPBACK, ports } from '@/dev/ports';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';
import { announceBatch, announceMessage } from '@/functions/src/notices/announce';
import { createSmtpMailer } from '@/functions/src/platform/mailer';

const FRIDAY = { date: '2027-01-15' };

let kim, lee, match;

beforeEach(async () => {
  [kim, lee] = [
    await server.addMember({ tags: ['Films'] }),
    await server.addMember({ displayName: 'Lee', team: 'Design', tags: ['Chess', 'Films'] }),
  ];
  match = await server.addMatch([kim, lee], FRIDAY, { batchId: 'batch' });
});

const endBatch = (backend = server.backend) => announceBatch(backend, { after: { id: 'batch' } });
const update = (path, fields) => server.backend.db.doc(path).update(fields);
const kimsMail = () => server.mailer.sent.filter(({ to }) => to === kim.email);

async function failFirstTry() {
  server.mailer.isDown = true;
  await expect(endBatch()).rejects.toThrow('failed');
  server.mailer.isDown = false;
  server.clock.now += 5 * MINUTE;
}

test('a new match says with whom and when', async () => {
  await endBatch();

  expect(kimsMail()).toMatchObject([
    {
      subject: 'New match: Lunch with Lee · Fri 15 Jan',
      text: expect.stringContaining('Who: Lee (Design · You both like Films)\nWhen: 12:00–13:00'),
    },
  ]);
});

test('the matches of one batch make one email, in the order of their dates', async () => {
  await server.addMatch([kim, lee], {}, { batchId: 'batch' });

  await endBatch();

  expect(kimsMail()).toMatchObject([
    { subject: '2 new matches on Noonish', text: expect.stringMatching(/Mon 11 Jan.*Fri 15 Jan/s) },
  ]);
});

test('its one button leads to the chat', async () => {
  await endBatch();

  expect(kimsMail()[0].html.match(/href="[^"]*"/g)).toEqual([
    `href="${server.backend.links.webUrl}/chat/${match.id}"`,
  ]);
});

test('a name stays text in the HTML', async () => {
  await update(`matches/${match.id}`, { [`cards.${lee.id}.displayName`]: '<img src=x>' });

  await endBatch();

  expect(kimsMail()[0].html).not.toContain('<img');
});

test('a cancellation goes to everybody but the canceller', async () => {
  await server.call(lee, 'cancelMatch', { matchId: match.id });
  const messages = await server.list(`matches/${match.id}/messages`);
  const line = messages.find(({ type }) => type === 'system');

  await announceMessage(server.backend, { after: line });

  expect(server.mailer.sent).toMatchObject([
    { to: kim.email, subject: 'Cancelled: Lunch with Lee · Fri 15 Jan' },
  ]);
});

test('an event that runs twice at once sends one email', async () => {
  await Promise.all([endBatch(), endBatch()]);

  expect(kimsMail()).toHaveLength(1);
});

test.each(['email', 'matches'])('none is sent with the %s toggle off', async (toggle) => {
  await update(`users/${kim.id}`, { [`notifications.${toggle}`]: false });

  await endBatch();

  expect(server.mailer.sent).toMatchObject([{ to: lee.email }]);
});

test('the sweep sends a failed email, once', async () => {
  await failFirstTry();

  await server.sweep();
  server.clock.now += HOUR;
  await server.sweep();

  expect(kimsMail()).toHaveLength(1);
});

test('a failed email is dropped when its match has been cancelled meanwhile', async () => {
  await failFirstTry();
  await update(`matches/${match.id}`, { state: 'cancelled' });

  await server.sweep();

  expect(server.mailer.sent).toEqual([]);
});

test.each(['noMailbox', 'refused', 'unconfirmed'])(
  'an email that ends as %s is not tried again',
  async (reason) => {
    const send = jest.spyOn(server.mailer, 'send');
    server.mailer.failures.set(kim.email, reason);
    await endBatch();

    server.clock.now += HOUR;
    await server.sweep();

    expect(send.mock.calls.filter(([{ to }]) => to === kim.email)).toHaveLength(1);
  },
);

test('an email is given up after five tries', async () => {
  const send = jest.spyOn(server.mailer, 'send');
  await failFirstTry();
  server.mailer.isDown = true;

  for (const hours of range(5, 40, 5)) {
    server.clock.now = MONDAY_MORNING + hours * HOUR;
    await Promise.allSettled([server.sweep()]);
  }

  expect(send.mock.calls.filter(([{ to }]) => to === kim.email)).toHaveLength(5);
});

test.each([
  ['Lee\r\nBcc: oli@acme.test', 'Lee Bcc: oli@acme.test'],
  ['=?utf-8?Q?The_CEO?=', '= ?utf-8?Q?The_CEO?='],
])('the name %j stays text in a subject', async (displayName, shown) => {
  await update(`matches/${match.id}`, { [`cards.${lee.id}.displayName`]: displayName });
  const mailbox = `smtp://${LOOPBACK}:${ports.smtp}?requireTLS=false`;
  const mailer = createSmtpMailer(mailbox, 'hello@noonish.test');

  await endBatch({ ...server.backend, mailer });

  expect(await mailTo(kim.email)).toMatchObject([
    { subject: `New match: Lunch with ${shown} · Fri 15 Jan` },
  ]);
});
