import { randomUUID } from 'node:crypto';
import { unescape } from 'node:querystring';

import { createTransport, type NodemailerError } from 'nodemailer';

import { SECOND } from '@/core/time/durations';

export type CalendarPart = { method: 'REQUEST' | 'CANCEL'; content: string };

export type Mail = {
  to: string;
  subject: string;
  text: string;
  html: string;
  calendar?: CalendarPart;
  /** Somebody is waiting for it, so it doesn't queue behind other mail. */
  isUrgent?: boolean;
};

export type Mailer = {
  fromAddress: string;
  /** Fails with a `MailFailure`. */
  send: (mail: Mail) => Promise<void>;
};

type FailureReason =
  /** The mail server says that nobody has this address. */
  | 'noMailbox'
  /** It refused this mail for good, for another reason. */
  | 'refused'
  /** It did not take the mail, and a later try may work. */
  | 'unavailable'
  /** It got the whole mail and never answered, so the mail has most likely gone out. */
  | 'unconfirmed';

export class MailFailure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function isMailFailure(error: unknown, ...reasons: FailureReason[]): boolean {
  return error instanceof MailFailure && reasons.includes(error.reason);
}

// Short enough that the server gives up before the app does.
const TIMEOUTS_MS = {
  connectionTimeout: 8 * SECOND,
  greetingTimeout: 8 * SECOND,
  socketTimeout: 15 * SECOND,
};
const CONNECTIONS = 3;
const MAILS_A_SECOND = 10;

// The status codes of RFC 3463 and Exchange, and the words of servers that send no such code.
const NO_MAILBOX = /\b5\.1\.(1|10)\b|user unknown|unknown user|no such (user|mailbox)/i;

function reasonOf(error: NodemailerError, wasHandedOver: boolean): FailureReason {
  const { command, permanent, response = '', responseCode } = error;
  if (!responseCode) return wasHandedOver ? 'unconfirmed' : 'unavailable';
  // A refused login or sender says nothing about this mail, and the operator can mend it.
  if (!permanent || (command !== 'RCPT TO' && command !== 'DATA')) return 'unavailable';
  return NO_MAILBOX.test(response) ? 'noMailbox' : 'refused';
}

/** Not with `new URL`, which fails on a password with `/`, `#` or `?`, and then quotes it. */
function parseSmtpUrl(text: string) {
  const [, scheme, user, pass = '', host] =
    /^(smtps?:\/\/)(?:([^:]*):(.*)@)?([^@]+)$/.exec(text.trim()) ?? [];
  if (!scheme || !host || !URL.canParse(scheme + host)) {
    throw new Error('SMTP_URL must look like smtps://user:password@host. See docs/deploying.md.');
  }
  const url = new URL(scheme + host);
  // Mail holds sign-in codes, so it goes unencrypted only where the URL asks for that.
  if (!url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  return { url: url.href, auth: user ? { user: unescape(user), pass: unescape(pass) } : undefined };
}

/** The address in a sender such as `Noonish <hello@example.com>`. */
function addressIn(sender: string): string {
  const [address] = /[^\s<>"]+@[^\s<>"]+(?=>?\s*$)/.exec(sender) ?? [];
  if (!address) throw new Error('MAIL_FROM must look like Noonish <hello@example.com>.');
  return address;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const server = parseSmtpUrl(smtpUrl);
  const fromAddress = addressIn(from);
  const domain = fromAddress.replace(/.*@/, '');
  const handedOverIds = new Set<string | undefined>();

  function openPool(rateLimit?: number) {
    const pool = createTransport({
      ...server,
      ...TIMEOUTS_MS,
      name: domain,
      pool: true,
      maxConnections: CONNECTIONS,
      rateLimit,
    });
    pool.use('stream', ({ data, message }, done) => {
      message.processFunc((body) => body.once('end', () => handedOverIds.add(data.messageId)));
      done();
    });
    return pool;
  }
  const urgentPool = openPool();
  const pacedPool = openPool(MAILS_A_SECOND);

  return {
    fromAddress,
    async send({ to, subject, text, html, calendar, isUrgent }) {
      const messageId = `<${randomUUID()}@${domain}>`;
      try {
        await (isUrgent ? urgentPool : pacedPool).sendMail({
          messageId,
          from,
          to: { name: '', address: to },
          subject,
          text,
          html,
          icalEvent: calendar,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (thrown) {
        // Nodemailer's own message names the recipient, and errors end up in the logs.
        const error = thrown as NodemailerError;
        const { code, responseCode } = error;
        throw new MailFailure(
          reasonOf(error, handedOverIds.has(messageId)),
          `Mail was not sent: ${JSON.stringify({ code, responseCode })}`,
        );
      } finally {
        handedOverIds.delete(messageId);
      }
    },
  };
}
