import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK, ports } from '@/dev/ports';

import type { ReceivedMail } from './client';
import { inboxPage } from './inboxPage';

const UNAVAILABLE = Object.assign(new Error('Service not available'), { responseCode: 451 });

function pageAt(path: string, mails: ReceivedMail[]) {
  if (path === '/') return { type: 'text/html', body: inboxPage(mails) };
  if (path === '/messages') return { type: 'application/json', body: JSON.stringify(mails) };

  const [, index, part] = /^\/messages\/(\d+)\/(html|raw)$/.exec(path) ?? [];
  const mail = mails[Number(index)];
  if (!mail) return null;
  // As in a mail program, a link opens in a new tab.
  return part === 'html'
    ? { type: 'text/html', body: `${mail.html}<base target="_blank">` }
    : { type: 'text/plain', body: mail.raw };
}

/**
 * An SMTP server that shows what it gets at `/`, and lists it at `/messages`, oldest first. To
 * show an outage, it is down for the first mail to `outage@` at any domain.
 */
export async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const tried = new Set<string>();
  const arrivals = new EventEmitter<{ mail: [ReceivedMail] }>();

  async function keep(raw: string, recipients: { address: string }[]) {
    const { subject = '', text = '', html } = await simpleParser(raw);
    for (const { address } of recipients) {
      const mail = { to: address, subject, text, html: html || '', raw };
      mails.push(mail);
      arrivals.emit('mail', mail);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _, done) {
      const isDown = address.startsWith('outage@') && !tried.has(address);
      tried.add(address);
      done(isDown ? UNAVAILABLE : null);
    },
    onData(stream, { envelope }, done) {
      readText(stream)
        .then((raw) => keep(raw, envelope.rcptTo))
        .then(() => done(), done);
    },
  });

  const http = createServer(({ url = '' }, response) => {
    const page = pageAt(url, mails);
    if (!page) response.writeHead(404).end();
    else response.setHeader('Content-Type', `${page.type}; charset=utf-8`).end(page.body);
  });

  smtp.on('error', (error) => console.error(`Mailbox: ${error.message}`));
  await once(smtp.listen(ports.smtp, LOOPBACK).unref(), 'listening');
  await once(http.listen(ports.mailbox, LOOPBACK).unref(), 'listening');
  return arrivals;
}
