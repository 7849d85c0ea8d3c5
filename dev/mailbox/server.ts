import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK, ports } from '@/dev/ports';
import type { Mail } from '@/functions/src/platform/mailer';

const UNAVAILABLE = Object.assign(new Error('Service not available'), { responseCode: 421 });

/**
 * An SMTP server that keeps what it gets, and lists it at `/messages`, oldest first. To show an
 * outage, it is down for the first mail to `outage@` at any domain.
 */
export async function startMailbox() {
  const mails: Mail[] = [];
  const tried = new Set<string>();
  const arrivals = new EventEmitter<{ mail: [Mail] }>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _, done) {
      const isDown = address.startsWith('outage@') && !tried.has(address);
      tried.add(address);
      done(isDown ? UNAVAILABLE : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text };
          mails.push(mail);
          arrivals.emit('mail', mail);
        }
        done();
      }, done);
    },
  });

  const http = createServer((request, response) => {
    if (request.url !== '/messages') response.writeHead(404).end();
    else response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mails));
  });

  smtp.on('error', (error) => console.error(`Mailbox: ${error.message}`));
  await once(smtp.listen(ports.smtp, LOOPBACK).unref(), 'listening');
  await once(http.listen(ports.mailbox, LOOPBACK).unref(), 'listening');
  return arrivals;
}
