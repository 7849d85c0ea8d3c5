import { startEmulators } from '@/dev/backend/emulators';
import { startMailbox } from '@/dev/mailbox/server';
import { runCommand, runInTerminal } from '@/dev/processes';

runCommand(async () => {
  await startMailbox();
  await startEmulators();
  await runInTerminal(['jest', ...process.argv.slice(2)]);
});
