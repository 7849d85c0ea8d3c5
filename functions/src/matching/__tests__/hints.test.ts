import { server } from '@/__tests__/support/server';
import { snapToGrid } from '@/core/geo/privacyGrid';
import { blockId } from '@/core/model/block';
import { aSlot, HELSINKI, metresNorth, MONDAY } from '@/dev/testing/fixtures';

const MID_CELL = snapToGrid(HELSINKI);

let kim;

beforeEach(async () => {
  kim = await server.addMember(MID_CELL);
});

const count = (fields = {}) =>
  server.call(kim, 'countFits', { settings: aSlot(kim, fields), dates: [MONDAY] });

const explain = (slot) => server.call(kim, 'explainSlot', { slotId: slot.id });

async function addColleague(metres, slotFields = {}) {
  return server.addSlot(await server.addMember(metresNorth(metres, MID_CELL)), slotFields);
}

test('a count is a band and a mark for its date, and nothing more', async () => {
  await addColleague(0);

  expect(await count()).toEqual({ band: 'few', days: { [MONDAY]: 'likely' } });
});

test.each([380, 620])('a count can’t tell %i m from the middle of that cell', async (metres) => {
  await addColleague(metres, { radiusM: 3000 });

  expect(await count({ radiusM: 200 })).toMatchObject({ band: 'none' });
  expect(await count({ radiusM: 500 })).toMatchObject({ band: 'maybe' });
});

test('counts are refused after forty in ten minutes', async () => {
  for (let asked = 0; asked < 40; asked++) await count();

  await expect(count()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('the change that an explanation offers gets the slot matched', async () => {
  const slot = await server.addSlot(kim);
  await addColleague(700, { radiusM: 1000 });

  const { change } = await explain(slot);
  const settings = { ...slot, ...change };
  await server.call(kim, 'editSlot', { slotId: slot.id, settings, scope: 'date' });

  expect(change).toEqual({ radiusM: 800 });
  expect(await server.list('matches')).toHaveLength(1);
});

test('somebody who has blocked the member reads like nobody at all', async () => {
  const slot = await server.addSlot(kim);
  const alone = [await count(), await explain(slot)];

  const { userId: blockerId } = await addColleague(0);
  const block = { blockerId, blockedId: kim.id };
  await server.backend.db.doc(`blocks/${blockId(blockerId, kim.id)}`).set(block);

  expect([await count(), await explain(slot)]).toEqual(alone);
});

test('only its owner can ask about a slot', async () => {
  await expect(explain(await addColleague(0))).rejects.toMatchObject({ code: 'not-found' });
});

test('dates are marked before any is chosen', async () => {
  await addColleague(0, { date: '2027-01-13' });

  const { days } = await server.call(kim, 'countFits', {
    settings: aSlot(kim),
    dates: [],
    otherDates: [MONDAY, '2027-01-13'],
  });

  expect(days).toEqual({ '2027-01-13': 'likely' });
});

test('an open slot suggests the nearest day on which somebody fits', async () => {
  await addColleague(0, { date: '2027-01-13' });
  await addColleague(0, { date: '2027-01-15' });

  expect(await explain(await server.addSlot(kim))).toMatchObject({ otherDate: '2027-01-13' });
});
