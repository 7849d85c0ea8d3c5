import { server } from '@/__tests__/support/server';
import { HOUR } from '@/core/time/durations';

import { admin } from './operator';

function sweepAt(now) {
  server.clock.now = now;
  return server.sweep();
}

test('after a sweep no job is overdue or has failed', async () => {
  await sweepAt(Date.now());

  const status = await admin('status');

  expect(status).toMatch(/renewDueRepeats +ok, last succeeded/);
  expect(status).not.toMatch(/OVERDUE|FAILED/);
});

test('an hour after the last sweep a job is overdue', async () => {
  await sweepAt(Date.now() - HOUR);

  expect(await admin('status')).toMatch(/renewDueRepeats +OVERDUE/);
});

test('a job that has failed is named', async () => {
  await server.backend.db.doc('repeats/broken').set({ id: 'broken', renewsAt: 1 });
  await expect(sweepAt(Date.now())).rejects.toThrow();

  expect(await admin('status')).toMatch(/renewDueRepeats +FAILED/);
});

test('slots that wait for the matcher are counted', async () => {
  await server.addSlot(await server.addMember(), { dueAt: Date.now() - HOUR });

  expect(await admin('status')).toMatch(/Slots to match +1 overdue/);
});
