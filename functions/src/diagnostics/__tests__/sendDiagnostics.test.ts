import { range, sumBy } from 'es-toolkit';

import { server } from '@/__tests__/support/server';

const ERROR = { name: 'TypeError', code: null, frames: ['saveSlot:1:48213'] };

let kim;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
});

function send(fields = {}, member = kim) {
  const batch = { build: 'ios 1.0.0', counts: { Home: 2 }, errors: [ERROR], ...fields };
  return server.call(member, 'sendDiagnostics', batch);
}

const stored = async () => [
  ...(await server.list('usage')),
  ...(await server.list('errorReports')),
];

test('adds up the counts of a day', async () => {
  await send();
  await send({ counts: { Home: 3 } });

  expect(sumBy(await server.list('usage'), ({ counts }) => counts.Home)).toBe(5);
});

test('counts the repeats of an error in one report', async () => {
  await send({ errors: [ERROR, ERROR] });

  expect(await server.list('errorReports')).toMatchObject([{ ...ERROR, count: 2 }]);
});

test('stores nothing of who sent them', async () => {
  await send();

  expect(JSON.stringify(await stored())).not.toMatch(/kim|acme/);
});

test('both expire after 90 days', async () => {
  await send();

  const expiries = (await stored()).map(({ deleteAt }) => deleteAt.toDate());
  expect(expiries).toEqual([new Date('2027-04-11'), new Date('2027-04-11')]);
});

test('stores nothing for a member whose switch is off', async () => {
  await send({}, await server.addMember({ sharesDiagnostics: false }));

  expect(await stored()).toEqual([]);
});

test.each([
  ['free text', { errors: [{ ...ERROR, frames: ['kim@acme.test'] }] }],
  ['a count of its own invention', { counts: { Nokka: 1 } }],
  ['more than ten errors', { errors: Array(11).fill(ERROR) }],
])('refuses a batch with %s', (_, fields) =>
  expect(send(fields)).rejects.toMatchObject({ code: 'invalid-argument' }),
);

test('refuses the 31st batch of an hour', async () => {
  for (const count of range(1, 31)) await send({ counts: { Home: count }, errors: [] });

  await expect(send()).rejects.toMatchObject({ code: 'resource-exhausted' });
});
