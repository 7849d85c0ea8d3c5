import { range } from 'es-toolkit';

import { snapToGrid } from '@/core/geo/privacyGrid';
import { DAY, MINUTE } from '@/core/time/durations';
import { aSlot, HELSINKI, metresNorth, MONDAY_MORNING } from '@/dev/testing/fixtures';

import { estimateDemand } from '../demand';
import { explain } from '../explain';
import { describeChange, describeReason } from '../wording';
import { person, poolOf } from './people';

const LAST_WEEK = MONDAY_MORNING - 7 * DAY;

const at = (metres) => metresNorth(metres, snapToGrid(HELSINKI));
const kimWith = (fields = {}) => person('kim', at(0), { dueAt: null, ...fields });
const leeWith = (user = {}, slot = {}) => person('lee', { ...at(0), ...user }, slot);

function explainTo(kim, others, { ownSlots = [], now = LAST_WEEK, met = [] } = {}) {
  return explain({ slot: kim.slot, ownSlots, pool: poolOf([kim, ...others], { met }), now });
}

const demandFor = ({ slot }, pool) => estimateDemand([slot], [slot.date], pool, LAST_WEEK);

test.each([
  [0, 'none'],
  [1, 'few'],
  [4, 'few'],
  [5, 'several'],
  [14, 'several'],
  [15, 'many'],
])('%i people who fit are "%s"', (count, band) => {
  const kim = kimWith();
  const pool = poolOf([kim, ...range(count).map((i) => person(`p${i}`))]);

  expect(demandFor(kim, pool).band).toBe(band);
});

test.each([
  [0, 'few'],
  [400, 'maybe'],
  [620, 'maybe'],
  [1000, 'none'],
])('somebody %i m away counts as "%s" for a radius of 500 m', (metres, band) => {
  const kim = kimWith();

  expect(demandFor(kim, poolOf([kim, leeWith(at(metres))])).band).toBe(band);
});

test('a count that stopped at its limit never says that nobody fits', () => {
  const kim = kimWith();

  expect(demandFor(kim, { ...poolOf([kim]), isComplete: false }).band).toBe('maybe');
});

test('a slot that fits only somebody who waits is told of the cut-off', () => {
  const met = [['kim', 'lee']];

  expect(explainTo(kimWith(), [leeWith({}, { waitsForNew: true })], { met }).reason).toBe('cutOff');
});

test.each([
  ['Widen to 800\u00a0m', at(700), { radiusM: 1000 }],
  ['Widen to 1.25\u00a0km', at(1000), { radiusM: 3000 }],
  ['Start 15 minutes earlier', {}, { startTime: '11:00', endTime: '12:15' }],
  ['End 30 minutes later', {}, { startTime: '13:00', endTime: '14:00' }],
  ['Open to other companies', { companyId: 'globex' }, { target: 'open' }],
])('offers "%s"', (label, user, slot) => {
  const kim = kimWith();

  expect(describeChange(kim.slot, explainTo(kim, [leeWith(user, slot)]).change)).toBe(label);
});

test('offers a pair to a table for four that can’t fill', () => {
  const kim = kimWith({ groupSize: 4 });

  expect(describeChange(kim.slot, explainTo(kim, [leeWith()]).change)).toBe('Try a pair');
});

test('offers to stop waiting when only somebody met fits', () => {
  const met = [['kim', 'lee']];

  expect(explainTo(kimWith({ waitsForNew: true }), [leeWith()], { met })).toEqual({
    reason: 'waiting',
    change: { waitsForNew: false },
  });
});

test('offers the smaller of two changes', () => {
  const early = person('early', at(0), { startTime: '11:00', endTime: '11:30' });
  const late = person('late', at(0), { startTime: '12:45', endTime: '14:00' });

  expect(explainTo(kimWith(), [early, late]).change).toEqual({ endTime: '13:15' });
});

test('offers a wider radius for somebody who is in reach only on the grid', () => {
  const lee = leeWith(at(350), { radiusM: 1000 });

  expect(explainTo(kimWith({ radiusM: 300 }), [lee]).change).toEqual({ radiusM: 500 });
});

test('offers no wider radius when the other’s is the limit', () => {
  expect(explainTo(kimWith(), [leeWith(at(700))]).change).toBeNull();
});

test('offers no window that would overlap another of the member’s slots', () => {
  const kim = kimWith();
  const afternoon = { startTime: '13:00', endTime: '14:00' };
  const ownSlots = [aSlot(kim.user, { ...afternoon, kind: 'coffee' })];

  expect(explainTo(kim, [leeWith({}, afternoon)], { ownSlots }).change).toBeNull();
});

test.each([
  ['nobody', kimWith(), leeWith({ team: kimWith().user.team })],
  ['tooFew', kimWith({ groupSize: 3 }), leeWith({}, { groupSize: 3 })],
  ['noFit', kimWith(), leeWith({}, { groupSize: 4 })],
  ['searching', kimWith({ dueAt: LAST_WEEK }), leeWith()],
])('says "%s" where no change is called for', (reason, kim, lee) => {
  expect(explainTo(kim, [lee])).toEqual({ reason, change: null });
});

test('says when too little of the window is left', () => {
  const kim = kimWith();

  expect(explainTo(kim, [], { now: kim.slot.endsAt - 20 * MINUTE }).reason).toBe('tooLate');
});

test.each([
  [true, ['Climbing'], 2, 'First time meeting · you both like climbing'],
  [true, [], 2, 'First time meeting'],
  [false, ['jazz', 'tea', 'chess'], 3, 'Meeting again · you all like jazz and tea'],
])('says why a match came about: %#', (firstMeeting, sharedTags, memberCount, sentence) => {
  expect(describeReason({ firstMeeting, sharedTags }, memberCount)).toBe(sentence);
});
