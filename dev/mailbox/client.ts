import { LOOPBACK, ports } from '@/dev/ports';
import type { Mail } from '@/functions/src/platform/mailer';

/** `raw` is the mail as it came over SMTP. */
export type ReceivedMail = Mail & { raw: string };

export const MAILBOX_URL = `http://${LOOPBACK}:${ports.mailbox}`;

export async function mailTo(address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${MAILBOX_URL}/messages`);
  const mails = (await response.json()) as ReceivedMail[];
  return mails.filter(({ to }) => to === address);
}

export function codeIn({ subject }: Mail): string | undefined {
  return /^\d{6,}/.exec(subject)?.[0];
}

export function newestCode(mails: Mail[]): string {
  const code = mails.map(codeIn).findLast(Boolean);
  if (!code) throw new Error('No sign-in code has arrived.');
  return code;
}
