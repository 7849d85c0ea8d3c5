import { chunk, mapAsync, range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { NO_FIGURES } from '@/core/overview/figures';
import { addListed } from '@/dev/testing/directory';
import { aSlot } from '@/dev/testing/fixtures';
import { storeAll } from '@/dev/testing/records';
import { SLOTS_A_SWEEP } from '@/functions/src/overview/tallySlots';
import { slotsIn } from '@/functions/src/platform/collections';
import { rate } from '@/functions/src/ratings/__tests__/meals';

const UNMATCHED = { state: 'expired', endReason: 'unmatched', dueAt: null };

let admin, members, meals;

// Six members have three lunches on Monday 11 January.
beforeEach(async () => {
  await server.addCompany({ verified: true });
  admin = await server.addMember({ isAdmin: true });
  members = await addListed(
    server.backend.db,
    range(6).map((index) => ({ id: `member${index}` })),
  );
  meals = await mapAsync(chunk(members, 2), (pair) => server.addMatch(pair));
});

function sweepOn(day, time = '13:00') {
  server.clock.now = Date.parse(`2027-${day}T${time}Z`);
  return server.sweep();
}

const overview = (caller = admin) => server.call(caller, 'readOverview', {});
const figuresOf = async (unit) => (await overview())[unit][0].figures;

async function everybodyRates() {
  await sweepOn('01-12');
  for (const [index, member] of members.entries()) {
    await rate(member, meals[Math.floor(index / 2)], { meetAgain: index > 0 });
  }
}

test('a week is not shown while it is still Sunday somewhere', async () => {
  await sweepOn('01-18', '11:55');

  expect((await overview()).week).toEqual([]);
});

test('a finished week has its figures', async () => {
  for (const member of members) await server.addSlot(member, { date: '2027-01-15' });

  await sweepOn('01-18');

  expect((await overview()).week).toEqual([
    {
      unit: 'week',
      start: '2027-01-11',
      figures: {
        activeMembers: 6,
        meals: 3,
        firstMeetings: 3,
        matchedPercent: 50,
        meetAgainPercent: null,
        unmatchedPercents: [0, null, null, null, 100],
      },
    },
  ]);
});

test('a slot that ended for another reason did not go unmatched', async () => {
  await server.addSlot(members[0], { date: '2027-01-15', state: 'cancelled', endReason: 'away' });

  await sweepOn('01-18');

  expect((await figuresOf('week')).matchedPercent).toBe(100);
});

test('a week without slots looks like one with too few people', async () => {
  await sweepOn('01-25');

  expect((await overview()).week[1]).toEqual({
    unit: 'week',
    start: '2027-01-18',
    figures: NO_FIGURES,
  });
});

test('a meal that did not take place is taken back, also after the first count', async () => {
  const { id: matchId } = await server.addMatch(members.slice(1, 3), { date: '2027-01-15' });
  await sweepOn('01-18');
  expect((await figuresOf('week')).meals).toBe(4);

  await server.call(members[1], 'reportMissedMeal', { matchId, absentIds: [] });
  await sweepOn('01-25');

  expect((await figuresOf('week')).meals).toBe(3);
});

test('a month is counted whole, although its first slots are erased by then', async () => {
  await server.addSlot(admin, { ...UNMATCHED, date: '2027-01-01' });
  await sweepOn('01-12');

  await sweepOn('02-01');

  expect(await server.list('slots')).toHaveLength(6);
  expect((await figuresOf('month')).activeMembers).toBe(7);
});

test('a month whose first slots were erased before the first roll-up is not shown', async () => {
  await sweepOn('02-05');

  expect((await overview()).month).toEqual([]);
});

test.each([
  ['month', '02-01', null],
  ['month', '02-08', 83],
  ['week', '02-08', null],
])('the %s’s share who would meet again is on %s %s', async (unit, day, percent) => {
  await everybodyRates();

  await sweepOn(day);

  expect((await figuresOf(unit)).meetAgainPercent).toBe(percent);
});

test('a period waits until all of its slots are tallied', async () => {
  const slots = range(SLOTS_A_SWEEP).map((index) =>
    aSlot({ ...admin, id: `u${index}` }, UNMATCHED),
  );
  await storeAll(slotsIn(server.backend.db), slots);
  await sweepOn('01-18');
  expect((await overview()).week).toEqual([]);

  await sweepOn('01-18');

  expect((await figuresOf('week')).activeMembers).toBe(SLOTS_A_SWEEP + 6);
});

describe('a member who deletes their account', () => {
  beforeEach(async () => {
    await server.addSlot(members[0], { ...UNMATCHED, date: '2027-01-12' });
    await sweepOn('01-14');
    await server.call(members[0], 'deleteAccount', { erasesMessages: false });
  });

  test('is in no tally', async () => {
    expect(JSON.stringify(await server.list('slotTallies'))).not.toContain('member0');
  });

  test('still counts once', async () => {
    await sweepOn('01-18');

    expect((await figuresOf('week')).activeMembers).toBe(6);
  });
});

describe('another company’s admin', () => {
  let outsider;

  beforeEach(async () => {
    await server.addCompany({ id: 'other', verified: true });
    outsider = await server.addMember({ isAdmin: true, companyId: 'other' });
    await sweepOn('01-18');
  });

  test('reads none of it', async () => {
    expect(await overview(outsider)).toEqual({ week: [], month: [] });
  });

  test('exports none of it', async () => {
    expect((await server.call(outsider, 'exportOverview', {})).csv).not.toContain('2027');
  });
});

test('in the CSV a name stays text, and a hidden figure is empty', async () => {
  await server.addCompany({ name: '=SUM(1,2) "Oy"', verified: true });
  await sweepOn('01-18');

  const { csv } = await server.call(admin, 'exportOverview', {});

  expect(csv.split('\r\n')[1]).toBe(`"'=SUM(1,2) ""Oy""","week","2027-01-11",6,3,3,100,,0,,,,`);
});
