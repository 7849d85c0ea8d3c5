import { program } from 'commander';
import { delay } from 'es-toolkit';

import { SECOND } from '@/core/time/durations';
import { startEmulators } from '@/dev/backend/emulators';
import { createLocalBackend } from '@/dev/backend/localBackend';
import { codeIn, MAILBOX_URL } from '@/dev/mailbox/client';
import { startMailbox } from '@/dev/mailbox/server';
import { LOOPBACK, ports } from '@/dev/ports';
import { runCommand, runInTerminal } from '@/dev/processes';
import { playAlong } from '@/dev/seed/playAlong';
import { seed } from '@/dev/seed/seed';
import { sweep } from '@/functions/src/features';
import type { Backend } from '@/functions/src/platform/backend';

type Options = { app: boolean; lan: boolean };

// Sooner than production's five minutes, as somebody is waiting to see it.
const SWEEP_INTERVAL_MS = 30 * SECOND;

const HOW_TO_SIGN_IN = `
Backend ready

  Sign in as maya@acme.test, who is an admin and has a meal to rate, or as a newcomer with any
  name at acme.test or globex.test. Colleagues there have open slots, and answer in chat.
  Codes are printed here, and all mail is listed at ${MAILBOX_URL}
`;

const HOW_TO_OPEN = `  In a browser: http://localhost:${ports.expo}
  On a phone:   npm run dev -- --lan, then scan the code with Expo Go
`;

/** The emulator never fires a schedule. */
async function keepSweeping(backend: Backend) {
  for (;;) {
    await delay(SWEEP_INTERVAL_MS);
    await sweep(backend).catch(console.error);
  }
}

async function start({ app, lan }: Options) {
  console.log('Starting the emulators…');
  const mailbox = await startMailbox();
  await startEmulators({ host: lan ? '0.0.0.0' : LOOPBACK, watch: true });
  const backend = createLocalBackend();
  const testLogins = await seed(backend);
  const playedIds = new Set(testLogins.map(({ id }) => id));
  playAlong(backend, playedIds);

  mailbox.on('mail', (mail) => {
    const code = codeIn(mail);
    if (!code) return;
    console.log(`Code for ${mail.to}: ${code}`);
    // Once somebody signs in as a test login, it no longer answers by itself.
    const login = testLogins.find(({ email }) => email === mail.to);
    if (login) playedIds.delete(login.id);
  });

  console.log(HOW_TO_SIGN_IN);
  const sweeping = keepSweeping(backend);
  if (!app) return sweeping;

  console.log(HOW_TO_OPEN);
  await runInTerminal([
    'expo',
    'start',
    'dev',
    lan ? '--lan' : '--localhost',
    '--port',
    String(ports.expo),
  ]);
}

program
  .name('npm run dev --')
  .option('--lan', 'open the app and the emulators to phones on the local network', false)
  .option('--no-app', 'start only the backend')
  .action((options: Options) => runCommand(() => start(options)))
  .parse();
