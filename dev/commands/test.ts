import { startEmulators } from '@/dev/backend/emulators';
import { startMailbox } from '@/dev/mailbox/server';
import { runCommand, runInTerminal } from '@/dev/processes';

// Rendering makes much short-lived garbage, which a larger young heap collects less often.
const NODE_FLAGS = ['--min-semi-space-size=64', '--single-threaded-gc'];

runCommand(async () => {
  await startMailbox();
  await startEmulators();
  await runInTerminal([
    'node',
    ...NODE_FLAGS,
    require.resolve('jest/bin/jest'),
    ...process.argv.slice(2),
  ]);
});
