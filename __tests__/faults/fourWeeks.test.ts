import { countBy, limitAsync, sortBy, uniq } from 'es-toolkit';

import { MINUTE } from '@/core/time/durations';
import { daysAfter } from '@/core/time/wallClock';
import { MONDAY } from '@/dev/testing/fixtures';
import { createTestServer } from '@/dev/testing/testServer';

import { ACTIONS } from './simulation/actions';
import { Simulation } from './simulation/simulation';
import { adminOf, COMPANIES } from './simulation/town';
import { weeklyTotals } from './simulation/weeklyTotals';

const server = createTestServer();
const simulation = new Simulation(server, Number(process.env.SIMULATION_SEED ?? 1));

// In the emulator, transactions that query one collection wait for each other's locks even when
// their queries share no document. Taking turns spares the run minutes of time-outs.
const { db } = server.backend;
db.runTransaction = limitAsync(db.runTransaction.bind(db), 1);

beforeAll(() => simulation.run(), 10 * MINUTE);

afterAll(() => server.close());

test.each([
  ['no slot is ever in two matches', 'slotsInTwoMatches'],
  ['no matched slot is ever without its match', 'slotsWithoutMatch'],
  ['no upcoming match is ever without its slots', 'seatsWithoutSlot'],
  ['no two slots of a member ever overlap', 'overlappingSlots'],
  ['no booking breaks a rule', 'brokenRules'],
  ['no sweep leaves a fitting group unbooked', 'unbookedGroups'],
  ['no sweep leaves a slot or a match that should have ended', 'leftovers'],
])('%s', (_, audit) => {
  expect(simulation.faults[audit]).toEqual([]);
});

test.each(['slots', 'matches'])('the audits saw the %s as they are stored', async (collection) => {
  const stored = await server.list(collection);

  expect(sortBy(simulation.world[collection], ['id'])).toEqual(sortBy(stored, ['id']));
});

test('members did every kind of thing', () => {
  expect(uniq(simulation.done).sort()).toEqual(Object.keys(ACTIONS).sort());
});

test.each([
  ['for two', ({ slots }) => slots.length === 2],
  ['for three', ({ slots }) => slots.length === 3],
  ['for four', ({ slots }) => slots.length === 4],
  ['for somebody who waits for someone new', ({ slots }) => slots.some((slot) => slot.waitsForNew)],
  [
    'smaller than somebody asked for',
    ({ slots }) => slots.some((slot) => slot.groupSize > slots.length),
  ],
  ['under a weekly limit', ({ slots }) => slots.some((slot) => slot.perWeek)],
  ['at an office', ({ slots }) => slots.some((slot) => slot.place)],
  ['on a post', ({ step }) => step === 'post'],
  ['on an edit', ({ step }) => step === 'edit'],
  ['by the sweep', ({ step }) => step === 'sweep'],
])('several groups were booked %s', (_, isOfKind) => {
  expect(simulation.bookings.filter(isOfKind).length).toBeGreaterThan(1);
});

test.each([
  ['matches', 'done'],
  ['matches', 'cancelled'],
  ['slots', 'expired'],
])('dozens of %s ended as %s', (collection, state) => {
  expect(countBy(simulation.world[collection], (doc) => doc.state)[state]).toBeGreaterThan(24);
});

test.each(COMPANIES)('the overview of $id equals the simulation’s own count', async ({ id }) => {
  const slots = [...simulation.pastSlots.values()].filter(({ companyId }) => companyId === id);
  const counted = [0, 7, 14, 21].map((days) =>
    weeklyTotals(slots, simulation.world.matches, daysAfter(MONDAY, days)),
  );

  const { week } = await server.call(adminOf({ companyId: id }), 'readOverview', {});

  expect(counted.at(-1).meals).toBeGreaterThan(4);
  expect(week.map(({ figures }) => figures)).toEqual(counted);
});
