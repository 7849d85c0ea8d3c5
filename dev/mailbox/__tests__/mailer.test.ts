import { once } from 'node:events';
import { inspect } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '@/dev/ports';
import { createSmtpMailer } from '@/functions/src/platform/mailer';

const FROM = 'Noonish <hello@noonish.test>';
const MAIL = { to: 'kim@acme.test', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };

let smtp, sockets;

/** Starts a server that offers no TLS, and returns its host and port. */
async function listen(options = {}) {
  sockets = [];
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    ...options,
  });
  smtp.server.on('connection', (socket) => sockets.push(socket));
  await once(smtp.listen(0, LOOPBACK), 'listening');
  return `${LOOPBACK}:${smtp.server.address().port}`;
}

const hangUp = () => sockets.forEach((socket) => socket.destroy());

function closeServer() {
  hangUp();
  return new Promise((resolve) => smtp.server.close(resolve));
}

afterEach(closeServer);

const mailerAt = (host) => createSmtpMailer(`smtp://${host}?requireTLS=false`, FROM);
const failureOf = (mailer) => mailer.send(MAIL).catch((error) => error);
const refuse = (responseCode, words) => (_, __, done) =>
  done(Object.assign(new Error(words), { responseCode }));

test('a closed port is worth another try', async () => {
  const host = await listen();
  await closeServer();

  expect(await failureOf(mailerAt(host))).toMatchObject({ reason: 'unavailable' });
});

test('a server without TLS is not told the recipient', async () => {
  const onRcptTo = jest.fn();
  const mailer = createSmtpMailer(`smtp://${await listen({ onRcptTo })}`, FROM);

  await expect(mailer.send(MAIL)).rejects.toThrow('ETLS');
  expect(onRcptTo).not.toHaveBeenCalled();
});

test('a refusal that quotes the recipient fails without naming them', async () => {
  const host = await listen({ onRcptTo: refuse(550, 'No mailbox for kim@acme.test') });

  const logged = inspect(await failureOf(mailerAt(host)));

  expect(logged).toContain('"responseCode":550');
  expect(logged).not.toMatch(/kim@|acme\.test/);
});

test.each([
  [550, '5.1.1 The account does not exist', 'noMailbox'],
  [550, 'No such user here', 'noMailbox'],
  [550, '5.7.1 Relaying denied', 'refused'],
  [452, '4.2.2 Mailbox full', 'unavailable'],
])('takes "%d %s" as %s', async (code, words, reason) => {
  const host = await listen({ onRcptTo: refuse(code, words) });

  expect(await failureOf(mailerAt(host))).toMatchObject({ reason });
});

test('a refused sender is worth another try', async () => {
  const host = await listen({ onMailFrom: refuse(550, '5.1.1 No such user') });

  expect(await failureOf(mailerAt(host))).toMatchObject({ reason: 'unavailable' });
});

test('a connection that breaks after the whole mail leaves it unconfirmed', async () => {
  const host = await listen({ onData: (stream) => stream.on('end', hangUp).resume() });

  expect(await failureOf(mailerAt(host))).toMatchObject({ reason: 'unconfirmed' });
});

test('a connection that breaks before the mail is worth another try', async () => {
  const host = await listen({ onRcptTo: () => hangUp() });

  expect(await failureOf(mailerAt(host))).toMatchObject({ reason: 'unavailable' });
});

test.each([
  ['a/b#c?d@e:f%', 'a/b#c?d@e:f%'],
  ['a%2Fb%23', 'a/b#'],
])('signs in with the password %s', async (written, meant) => {
  const onAuth = jest.fn((_, __, done) => done(null, { user: 'noonish' }));

  await mailerAt(`me@noonish.test:${written}@${await listen({ onAuth })}`).send(MAIL);

  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'me@noonish.test', password: meant });
});

test('a malformed URL is refused without being quoted', () => {
  expect(() => createSmtpMailer('smtp://me:secret', FROM)).toThrow(/^SMTP_URL(?!.*secret)/);
});

test('greets with the domain of the sender', async () => {
  const onMailFrom = jest.fn((_, __, done) => done());

  await mailerAt(await listen({ onMailFrom })).send(MAIL);

  expect(onMailFrom.mock.calls[0][1].hostNameAppearsAs).toBe('noonish.test');
});

test('many mails share a few connections', async () => {
  const mailer = mailerAt(await listen());

  await Promise.all(Array(9).fill(MAIL).map(mailer.send));

  expect(sockets).toHaveLength(3);
});

test('an urgent mail passes those that are stuck', async () => {
  const onRcptTo = ({ address }, _, done) => address === 'urgent@acme.test' && done();
  const mailer = mailerAt(await listen({ onRcptTo }));
  const stuck = Array(3).fill(MAIL).map(mailer.send);

  const urgent = mailer.send({ ...MAIL, to: 'urgent@acme.test', isUrgent: true });

  await expect(Promise.race([...stuck, urgent])).resolves.toBeUndefined();
});
