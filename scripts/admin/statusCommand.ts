import type { Command } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';

import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { jobs } from '@/functions/src/features';
import { emailsIn } from '@/functions/src/notices/emails';
import { slotsIn } from '@/functions/src/platform/collections';
import { statusIn, type JobStatuses } from '@/functions/src/platform/runJobs';
import { repeatsIn } from '@/functions/src/slots/ownSlots';

import type { Project } from './operator';
import { inUtc, say } from './terminal';

// Three sweeps.
const OVERDUE_AFTER_MS = 15 * MINUTE;

function describeJob(status: JobStatuses[string], overdueBefore: Instant): string {
  const { succeededAt = 0, failedAt = 0 } = status ?? {};
  const lastSuccess = succeededAt ? `last succeeded ${inUtc(succeededAt)}` : 'never succeeded';
  if (failedAt > succeededAt) return `FAILED ${inUtc(failedAt)}, ${lastSuccess}`;
  return `${succeededAt < overdueBefore ? 'OVERDUE' : 'ok'}, ${lastSuccess}`;
}

function overdueWork(db: Firestore, overdueBefore: Instant) {
  return {
    'Slots to match': slotsIn(db).where('state', '==', 'open').where('dueAt', '<', overdueBefore),
    'Repeats to renew': repeatsIn(db).where('renewsAt', '<', overdueBefore),
    'Emails to send': emailsIn(db).where('dueAt', '<', overdueBefore),
  };
}

export function addStatusCommand(program: Command, project: Project): void {
  program
    .command('status')
    .description('say when each job last succeeded, and what is overdue or has failed')
    .action(async () => {
      const db = await project.toRead();
      const overdueBefore = Date.now() - OVERDUE_AFTER_MS;
      const statuses = (await statusIn(db).doc('jobs').get()).data() ?? {};

      for (const { name } of jobs)
        say(`${name.padEnd(28)}${describeJob(statuses[name], overdueBefore)}`);
      say('');
      for (const [label, query] of Object.entries(overdueWork(db, overdueBefore))) {
        say(`${label.padEnd(28)}${(await query.count().get()).data().count} overdue`);
      }
    });
}
