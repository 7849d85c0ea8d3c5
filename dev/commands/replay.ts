import { program } from 'commander';

import { parseOfficeFile } from '@/bench/offices/officeFile';
import { replayOffice } from '@/bench/offices/replayOffice';
import { startEmulators } from '@/dev/backend/emulators';
import { runCommand } from '@/dev/processes';
import { createTestServer } from '@/dev/testing/testServer';
import { readJsonFile } from '@/scripts/readJsonFile';

async function replay(path: string) {
  const office = readJsonFile(path, 'an office', parseOfficeFile);
  await startEmulators();
  const result = await replayOffice(createTestServer(), office);
  // The command exits when this ends, which would cut a long line short in a pipe.
  await new Promise((resolve) => process.stdout.write(`${JSON.stringify(result)}\n`, resolve));
}

program
  .name('npm run --silent replay --')
  .description('Plays an office through the real calls and sweep, and prints its matches as JSON.')
  .argument('<file>', 'an office, as docs/matching.md describes it')
  .action((path: string) => runCommand(() => replay(path)))
  .parse();
