import type { Command } from 'commander';
import { compare, validateStrict } from 'compare-versions';

import { APP_CONFIG_PATH, type AppConfig } from '@/core/model/appConfig';
import { version as newestVersion } from '@/package.json';

import type { Project } from './operator';
import { say } from './terminal';

export function addVersionCommand(program: Command, project: Project): void {
  program
    .command('minimum-version <version>')
    .description('make older apps show "Update Noonish"')
    .action(async (minimumVersion: string) => {
      if (!validateStrict(minimumVersion)) throw new Error('Write the version like 1.2.0.');
      if (compare(minimumVersion, newestVersion, '>')) {
        throw new Error(
          `The newest version is ${newestVersion}, so that would lock everybody out.`,
        );
      }
      const db = await project.toChange();
      await db.doc(APP_CONFIG_PATH).set({ minimumVersion } satisfies AppConfig);
      say(`Apps older than ${minimumVersion} now ask for an update.`);
    });
}
