import { error as logError } from 'firebase-functions/logger';

import { server } from '@/__tests__/support/server';
import { MINUTE } from '@/core/time/durations';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import { runJobs } from '@/functions/src/platform/runJobs';

jest.mock('firebase-functions/logger');

const failing = () => attemptEach(['first', 'second'], (cause) => Promise.reject(new Error(cause)));
const working = async () => {};
const slow = async (_, deadline) => void (server.clock.now = deadline);

test('each cause of a failure is logged with its job', async () => {
  await expect(runJobs(server.backend, [failing])).rejects.toThrow('1 of 1 jobs failed.');

  expect(logError.mock.calls.flat()).toEqual([
    expect.stringContaining('failing failed: Error: first'),
    expect.stringContaining('failing failed: Error: second'),
  ]);
});

test('it records how each job ended', async () => {
  await Promise.allSettled([runJobs(server.backend, [failing, working])]);

  const { now } = server.clock;
  expect(await server.read('status/jobs')).toEqual({
    failing: { failedAt: now },
    working: { succeededAt: now },
  });
});

test('a job that uses all its time leaves the next one a turn', async () => {
  const last = jest.fn();

  await runJobs(server.backend, [slow, last]);

  expect(last.mock.calls[0][1]).toBeGreaterThan(server.clock.now);
});

test('jobs that all use their time end after four minutes in all', async () => {
  const startedAt = server.clock.now;

  await runJobs(server.backend, [slow, slow, slow]);

  expect(server.clock.now - startedAt).toBe(4 * MINUTE);
});
