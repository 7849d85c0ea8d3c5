import { server } from '@/__tests__/support/server';
import { MINUTE, SECOND } from '@/core/time/durations';
import { announceBatch } from '@/functions/src/notices/announce';

import { matchSlots } from '../matchSlots';
import { NO_LIMITS } from '../readPool';
import { inOneRun } from '../run';

/** A run that books a pair, and then never goes on. */
beforeEach(async () => {
  const members = [await server.addMember(), await server.addMember()];
  const slots = await Promise.all(members.map((member) => server.addSlot(member)));
  const forever = new Promise(() => {});

  await new Promise((onBooked) => {
    void inOneRun(
      server.backend,
      { deadline: server.clock.now + 8 * SECOND, limits: NO_LIMITS },
      async (run) => {
        await matchSlots(server.backend, slots, run);
        onBooked();
        await forever;
      },
    );
  });
});

async function mailAfterSweepIn(time) {
  server.clock.now += time;
  await server.sweep();
  const [after] = await server.list('matchBatches');
  await announceBatch(server.backend, { after });
  return server.mailer.sent;
}

test('nobody is emailed while a run could still book more', async () => {
  expect(await mailAfterSweepIn(MINUTE)).toEqual([]);
});

test('the matches of a run that died are emailed after the next sweep', async () => {
  expect(await mailAfterSweepIn(5 * MINUTE)).toHaveLength(2);
});
