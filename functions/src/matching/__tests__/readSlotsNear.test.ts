import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { daysAfter } from '@/core/time/wallClock';
import { aSlot, aUser, metresNorth, MONDAY } from '@/dev/testing/fixtures';

import { readSlotsNear } from '../readSlotsNear';

const NEXT_MONDAY = daysAfter(MONDAY, 7);

const read = async (searches) => (await readSlotsNear(server.backend.db, searches, null)).slots;
const readOn = (dates) => read(dates.map((date) => aSlot(aUser(), { date })));

test('reads the slots of each date that is asked for', async () => {
  const dates = [NEXT_MONDAY, MONDAY, daysAfter(MONDAY, 2)];
  await Promise.all(dates.map((date) => server.addSlot(aUser(), { date })));

  expect(await readOn(dates)).toHaveLength(3);
});

test('reads more dates than one filter takes', async () => {
  const dates = range(31).map((days) => daysAfter(MONDAY, days));
  const slot = await server.addSlot(aUser(), { date: dates.at(-1) });

  expect(await readOn(dates)).toEqual([slot]);
});

test('a search that is open to all reads, of other companies, only what is open too', async () => {
  const stranger = aUser({ companyId: 'globex' });
  const colleagues = await server.addSlot(aUser());
  const open = await server.addSlot(stranger, { target: 'open' });
  await server.addSlot(stranger);

  const found = await read([aSlot(aUser(), { target: 'open' })]);

  expect(found).toEqual([colleagues, open]);
});

test.each([
  ['on a day in between', {}, { date: daysAfter(MONDAY, 2) }],
  ['on a later day', {}, { date: daysAfter(MONDAY, 8) }],
  ['just past the radius', metresNorth(510), {}],
  ['of another company', { companyId: 'globex' }, {}],
  ['of another kind', {}, { kind: 'coffee' }],
  ['for another group size', {}, { groupSize: 3 }],
  ['that is matched', {}, { state: 'matched' }],
])('reads no slot %s', async (_, owner, fields) => {
  await server.addSlot(aUser(owner), fields);

  expect(await readOn([MONDAY, NEXT_MONDAY])).toEqual([]);
});
