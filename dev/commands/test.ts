import type { CallName } from '@/core/calls';
import { startEmulators } from '@/dev/backend/emulators';
import { startMailbox } from '@/dev/mailbox/server';
import { localFunctionUrl } from '@/dev/ports';
import { runCommand, runInTerminal } from '@/dev/processes';

// The app asks for these in a row, and on a busy machine their cold starts add up to its time-out.
const WARMED_CALLS: CallName[] = ['readSpotClock', 'readCompanySize', 'countFits', 'postSlots'];

function warmUp(name: CallName) {
  return fetch(localFunctionUrl(name), { method: 'OPTIONS' });
}

runCommand(async () => {
  await startMailbox();
  await startEmulators();
  await Promise.all(WARMED_CALLS.map(warmUp));
  await runInTerminal(['jest', ...process.argv.slice(2)]);
});
