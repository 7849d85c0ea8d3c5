import { program } from 'commander';

import { parsePoolFile } from './pools/poolFile';
import { replay } from './pools/replay';
import { readJsonFile } from './readJsonFile';

program
  .name('npm run --silent match --')
  .description('Replays a pool of open slots through the matcher, and prints its groups as JSON.')
  .argument('<file>', 'a pool, as docs/matching.md describes it')
  .action((path: string) => {
    const pool = readJsonFile(path, 'a pool', parsePoolFile);
    console.log(JSON.stringify(replay(pool)));
  })
  .parse();
