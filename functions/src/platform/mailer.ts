import { createTransport } from 'nodemailer';

import { SECOND } from '@/core/time/durations';

/** Plain text only, so that nothing a member typed can become markup. */
export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send: (mail: Mail) => Promise<void> };

// Short enough that the server gives up before the app does.
const TIMEOUT_MS = 8 * SECOND;

/** Nodemailer's errors name the recipient, and errors end up in the logs. */
function throwWithoutAddress(error: unknown): never {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  throw new Error(`Mail was not sent: ${JSON.stringify({ code, responseCode })}`);
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const server = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    server.searchParams.set(option, String(TIMEOUT_MS));
  }
  // Mail holds sign-in codes, so it goes unencrypted only where the URL asks for that.
  if (!server.searchParams.has('requireTLS')) server.searchParams.set('requireTLS', 'true');
  const transport = createTransport(server.href);

  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch(throwWithoutAddress);
    },
  };
}
