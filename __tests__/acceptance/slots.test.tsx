import { screen } from '@testing-library/react-native';

import { expectToSee, tap } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';
import { weekdayOf } from '@/core/slots/dates';
import { nameOfWeekday } from '@/core/slots/wording';
import { metresNorth } from '@/dev/testing/fixtures';
import { inDays } from '@/dev/testing/stage';

const comingWeekday = [2, 3, 4].map(inDays).find((date) => weekdayOf(date) <= 5);

/** Overlaps the editor's 12:00–13:00 by 45 minutes. */
const LATER_LUNCH = { date: comingWeekday, startTime: '12:15', endTime: '13:15' };

const slotsOnHome = (name) => screen.findAllByRole('button', { name });

async function matchesOf({ id }) {
  return (await stage.list('matches')).filter(({ memberIds }) => memberIds.includes(id));
}

/** Posts lunch for two within 500 m, in their own company. Saving runs the matching. */
async function postLunchAsNewMember() {
  const member = await stage.addMember();
  await openApp(member);
  await tap('New slot');
  await tap(nameOfWeekday(weekdayOf(comingWeekday)).long);
  await tap('Post 2 slots');
  await expectToSee('2 slots posted');
  return member;
}

test('check 2: Home without slots shows the empty message and "New slot"', async () => {
  await openApp(await stage.addMember());

  await expectToSee('No slots yet — add your first lunch or coffee.');
  expect(screen.getByRole('button', { name: 'New slot' })).toBeOnTheScreen();
});

test('check 3: Monday and Wednesday become open slots for the next 14 days', async () => {
  const kim = await stage.addMember();
  await openApp(kim);

  await tap('New slot');
  await tap('Monday');
  await tap('Wednesday');
  await tap('Post 4 slots');

  expect(await slotsOnHome(/^Open lunch, Mon .*, 12:00–(13|1):00/)).toHaveLength(2);
  expect(await slotsOnHome(/^Open lunch, Wed .*, 12:00–(13|1):00/)).toHaveLength(2);
  const own = (await stage.list('slots')).filter(({ userId }) => userId === kim.id);
  expect(own.filter(({ date }) => inDays(0) <= date && date <= inDays(14))).toHaveLength(4);
});

test('check 4: colleagues 300 m apart get one proposed match', async () => {
  const lee = await stage.addMember({ displayName: 'Lee', ...metresNorth(300) });
  const { id } = await stage.addSlot(lee, LATER_LUNCH);

  await postLunchAsNewMember();

  await expectToSee(/^Matched with Lee/);
  expect(await slotsOnHome(/^Matched lunch/)).toHaveLength(1);
  expect(await stage.read(`slots/${id}`)).toMatchObject({ state: 'matched' });
  expect(await matchesOf(lee)).toMatchObject([{ state: 'proposed' }]);
});

test('check 5: colleagues 800 m apart get no match', async () => {
  const lee = await stage.addMember(metresNorth(800));
  await stage.addSlot(lee, LATER_LUNCH);

  await postLunchAsNewMember();

  expect(await slotsOnHome(/^Open lunch/)).toHaveLength(2);
  expect(await matchesOf(lee)).toEqual([]);
});

test('check 6: a company slot does not match an open slot from another company', async () => {
  const oli = await stage.addMember({ companyId: `not-${stage.companyId}` });
  await stage.addSlot(oli, { ...LATER_LUNCH, target: 'open' });

  const kim = await postLunchAsNewMember();

  expect(await slotsOnHome(/^Open lunch/)).toHaveLength(2);
  expect(await matchesOf(kim)).toEqual([]);
});
