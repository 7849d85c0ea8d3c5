import { once } from 'node:events';
import { inspect } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '@/dev/ports';
import { createSmtpMailer } from '@/functions/src/platform/mailer';

let smtp, url, recipients;

/** Offers no TLS, and turns every recipient down by name. */
beforeEach(async () => {
  recipients = [];
  smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _, done) {
      recipients.push(address);
      done(new Error(`No mailbox for ${address}`));
    },
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');
  url = `smtp://${LOOPBACK}:${smtp.server.address().port}`;
});

const closeServer = () => new Promise((resolve) => smtp.server.close(resolve));

afterEach(closeServer);

/** All that a log would show of the failure. */
function failureAt(url) {
  const mail = { to: 'kim@acme.test', subject: 'Hello', text: 'Hello' };
  return createSmtpMailer(url, 'hello@noonish.test').send(mail).catch(inspect);
}

function expectAnonymous(failure, code) {
  expect(failure).toContain(`Mail was not sent: {"code":"${code}"`);
  expect(failure).not.toMatch(/kim@|acme\.test/);
}

test('a closed port fails without naming the recipient', async () => {
  await closeServer();

  expectAnonymous(await failureAt(url), 'ESOCKET');
});

test('a server without TLS fails without naming the recipient', async () => {
  expectAnonymous(await failureAt(url), 'ETLS');
});

test('a server without TLS is not told the recipient', async () => {
  await failureAt(url);

  expect(recipients).toEqual([]);
});

test('a refusal that quotes the recipient fails without naming them', async () => {
  expectAnonymous(await failureAt(`${url}?requireTLS=false`), 'EENVELOPE');
});
