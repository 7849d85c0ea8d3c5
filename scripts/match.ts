import { readFileSync } from 'node:fs';

import { program } from 'commander';

import { parsePoolFile, type PoolFile } from './pools/poolFile';
import { replay } from './pools/replay';

function readPoolFile(path: string): PoolFile {
  try {
    return parsePoolFile(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    // A syntax error quotes the file, whose control characters must not reach the terminal.
    const cause = error.message.replace(/[^\P{Cc}\n]/gu, '?');
    return program.error(`Could not read ${path} as a pool in JSON:\n${cause}`);
  }
}

program
  .name('npm run --silent match --')
  .description('Replays a pool of open slots through the matcher, and prints its groups as JSON.')
  .argument('<file>', 'a pool, as docs/matching.md describes it')
  .action((path: string) => console.log(JSON.stringify(replay(readPoolFile(path)))))
  .parse();
