import type { Command } from 'commander';
import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { countedScreenSchema } from '@/core/diagnostics/usage';
import { daysAfter } from '@/core/time/wallClock';
import { dateAt } from '@/core/time/zones';
import { errorReportsIn, usageIn } from '@/functions/src/diagnostics/collections';
import { seedQuestions } from '@/functions/src/games/seedQuestions';
import { dataOf } from '@/functions/src/platform/documents';
import { seedVenues } from '@/scripts/map/seedVenues';

import { parsedBy, type Project } from './operator';
import { say, sayRecords } from './terminal';

type Period = { days: number };

const parseDays = parsedBy(z.coerce.number().int().min(1).max(90), 'a number from 1 to 90');

async function readPeriod<Doc>(daily: Query<Doc>, { days }: Period): Promise<Doc[]> {
  return dataOf(await daily.where('date', '>', daysAfter(dateAt(Date.now(), 'UTC'), -days)).get());
}

export function addDataCommands(program: Command, project: Project): void {
  const seed = program.command('seed').description('load the bundled data');
  const overDays = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .option('--days <count>', 'how many days, up to today in UTC', parseDays, 7);

  seed
    .command('venues')
    .description('make the venues those of the bundled maps')
    .action(async () => {
      say(`Venues stored: ${await seedVenues(await project.toChange())}.`);
    });

  seed
    .command('questions')
    .description('add the balance questions, and update their wording')
    .action(async () => {
      say(`Questions added: ${await seedQuestions(await project.toChange())}.`);
    });

  overDays('usage', 'list how often each screen was opened').action(async (period: Period) => {
    const shards = await readPeriod(usageIn(await project.toRead()), period);
    const days = Object.entries(groupBy(shards, ({ date }) => date)).map(([date, ofDay]) => {
      const totals = countedScreenSchema.options.map(
        (screen) => [screen, sumBy(ofDay, ({ counts }) => counts[screen] ?? 0) || null] as const,
      );
      return { Day: date, ...Object.fromEntries(totals) };
    });
    sayRecords(days);
  });

  overDays('errors', "list the app's errors, commonest first").action(async (period: Period) => {
    const reports = await readPeriod(errorReportsIn(await project.toRead()), period);
    sayRecords(
      orderBy(reports, ['count'], ['desc']).map(({ name, code, count, date, build, frames }) => ({
        Error: name,
        Code: code,
        Times: count,
        Day: date,
        Build: build,
        At: frames.join(' < '),
      })),
    );
  });
}
