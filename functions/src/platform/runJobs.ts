import { inspect } from 'node:util';

import { withTimeout } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';

import { MINUTE, SECOND } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import type { Backend } from './backend';
import { causesOf } from './causesOf';
import { collection } from './collections';
import type { Job } from './feature';

/** By the job's name. */
export type JobStatuses = Partial<Record<string, { succeededAt?: Instant; failedAt?: Instant }>>;

export const statusIn = collection<JobStatuses>('status');

// The function is stopped just before the next sweep, after five minutes.
const SWEEP_BUDGET_MS = 4 * MINUTE;
const MIN_TURN_MS = 5 * SECOND;
// For what a job began just before its deadline.
const GRACE_MS = 3 * SECOND;

/** Runs the jobs in order. Each may use all the time that the jobs after it can spare. */
export async function runJobs(backend: Backend, jobs: Job[]): Promise<void> {
  const { db, now } = backend;
  const sweepEndsAt = now() + SWEEP_BUDGET_MS;
  const statuses: JobStatuses = {};
  const failures: unknown[] = [];

  for (const [index, job] of jobs.entries()) {
    const jobsLeft = jobs.length - 1 - index;
    const turnMs = Math.max(MIN_TURN_MS, sweepEndsAt - jobsLeft * MIN_TURN_MS - now());
    try {
      await withTimeout(() => job(backend, now() + turnMs), turnMs + GRACE_MS);
      statuses[job.name] = { succeededAt: now() };
    } catch (error) {
      for (const cause of causesOf(error)) logError(`${job.name} failed: ${inspect(cause)}`);
      statuses[job.name] = { failedAt: now() };
      failures.push(error);
    }
  }

  await statusIn(db).doc('jobs').set(statuses, { merge: true });
  if (failures.length > 0) {
    throw new AggregateError(failures, `${failures.length} of ${jobs.length} jobs failed.`);
  }
}
