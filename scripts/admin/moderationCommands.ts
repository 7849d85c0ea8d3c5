import type { Command } from 'commander';
import { mapAsync } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import { REASON_LABELS } from '@/core/safety/report';
import { DAY } from '@/core/time/durations';
import {
  listFlags,
  listHeldRatings,
  listMissedMeals,
  listNotes,
  resolveFlag,
  resolveHeldRating,
} from '@/functions/src/ratings/moderation';
import { listReports, resolveReport } from '@/functions/src/safety/reports';

import { describeMember } from './members';
import { parsedBy, type Project } from './operator';
import { inUtc, say, sayRecords } from './terminal';

function onItem(group: Command, name: string, description: string): Command {
  return group
    .command(name)
    .description(description)
    .argument('<id>', 'from the list', parsedBy(idSchema, 'an id'));
}

function overDays(group: Command, name: string, description: string): Command {
  const days = parsedBy(z.coerce.number().int().min(1).max(365), 'a number from 1 to 365');
  return group
    .command(name)
    .description(description)
    .option('--days <days>', 'how far back', days, 7);
}

function describeRating({ stars, note }: { stars: number; note: string | null }): string {
  return note ? `${stars} of 5: ${note}` : `${stars} of 5`;
}

function addReportCommands(group: Command, project: Project) {
  group
    .command('list')
    .description('list the open ones, oldest first')
    .action(async () => {
      const db = await project.toRead();
      const records = await mapAsync(await listReports(db), async (report) => ({
        Report: report.id,
        Filed: inUtc(report.createdAt),
        About: await describeMember(db, report.aboutId),
        By: report.reporterId ? await describeMember(db, report.reporterId) : 'a former member',
        Reason: REASON_LABELS[report.reason],
        Details: report.note,
        Message: report.quote,
      }));
      sayRecords(records);
    });

  onItem(group, 'resolve', 'close a report').action(async (id: string) => {
    await resolveReport(await project.toChange(), id, Date.now());
    say('The report is resolved.');
  });
}

function addRatingCommands(group: Command, project: Project) {
  group
    .command('list')
    .description('list the held ones, of two stars or fewer, oldest first')
    .action(async () => {
      const db = await project.toRead();
      const records = await mapAsync(await listHeldRatings(db), async (rating) => ({
        Rating: rating.id,
        Given: inUtc(rating.createdAt),
        About: rating.subject ? await describeMember(db, rating.subject.userId) : 'the meal',
        Stars: describeRating(rating),
      }));
      sayRecords(records);
    });

  overDays(group, 'notes', 'list the notes on three stars or more').action(
    async ({ days }: { days: number }) => {
      const ratings = await listNotes(await project.toRead(), Date.now() - days * DAY);
      sayRecords(
        ratings.map((rating) => ({
          Given: inUtc(rating.createdAt),
          Stars: describeRating(rating),
        })),
      );
    },
  );

  overDays(group, 'missed', 'list the meals that did not take place').action(
    async ({ days }: { days: number }) => {
      const db = await project.toRead();
      const records = await mapAsync(
        await listMissedMeals(db, Date.now() - days * DAY),
        async ({ createdAt, absentIds }) => {
          const absent = await mapAsync(absentIds, (id) => describeMember(db, id));
          return {
            Given: inUtc(createdAt),
            Absent: absent.join('; ') || 'nobody: nothing was agreed',
          };
        },
      );
      sayRecords(records);
    },
  );

  onItem(group, 'uphold', 'let a rating go on counting towards a flag').action(
    async (id: string) => {
      await resolveHeldRating(await project.toChange(), id, 'upheld');
      say('The rating is upheld.');
    },
  );

  onItem(group, 'dismiss', 'stop a rating from counting').action(async (id: string) => {
    await resolveHeldRating(await project.toChange(), id, 'dismissed');
    say('The rating is dismissed.');
  });
}

function addFlagCommands(group: Command, project: Project) {
  group
    .command('list')
    .description('list them with their ratings, oldest first')
    .action(async () => {
      const db = await project.toRead();
      const records = await mapAsync(await listFlags(db), async (flag) => ({
        Flag: flag.id,
        Raised: inUtc(flag.createdAt),
        About: await describeMember(db, flag.userId),
        ...Object.fromEntries(
          flag.ratings.map((rating, index) => [`Rating ${index + 1}`, describeRating(rating)]),
        ),
      }));
      sayRecords(records);
    });

  onItem(group, 'resolve', 'close a flag, and start its count again').action(async (id: string) => {
    await resolveFlag(await project.toChange(), id);
    say('The flag is resolved.');
  });
}

export function addModerationCommands(program: Command, project: Project): void {
  addReportCommands(
    program.command('reports').description("members' reports of each other"),
    project,
  );
  addRatingCommands(
    program.command('ratings').description('what members said after a meal'),
    project,
  );
  addFlagCommands(program.command('flags').description('members with three low ratings'), project);
}
