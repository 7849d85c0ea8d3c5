import { activeMatches, agendaOf } from '@/core/home/agenda';
import { describePost, describeSlot } from '@/core/home/wording';
import { listedSlots } from '@/core/slots/listing';
import { endSlot } from '@/core/slots/transitions';
import { DAY, HOUR } from '@/core/time/durations';
import { aMatch, aSlot, aUser, MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';

const kim = aUser();
const lee = aUser({ displayName: 'Lee' });
const lunch = aSlot(kim);
const {
  match,
  slots: [matched],
} = aMatch([kim, lee]);

const READER = { now: MONDAY_MORNING, is24Hour: true };
const NOTHING = { upcoming: [], ended: [] };

const agendaAt = (now, slots) => agendaOf(listedSlots(slots, now), now);

test('slots are grouped by day, in the order of the clock', () => {
  const coffee = aSlot(kim, { startTime: '10:00', endTime: '10:30' });
  const tuesday = aSlot(kim, { date: '2027-01-12' });

  expect(agendaAt(MONDAY_MORNING, [tuesday, lunch, coffee]).upcoming).toEqual([
    { date: MONDAY, slots: [coffee, lunch] },
    { date: '2027-01-12', slots: [tuesday] },
  ]);
});

test('an open slot shows as expired before the sweep has come by', () => {
  expect(agendaAt(lunch.endsAt, [lunch]).ended).toMatchObject([{ slots: [{ state: 'expired' }] }]);
});

test('an ended slot goes after a day', () => {
  expect(agendaAt(lunch.endsAt + DAY, [lunch])).toEqual(NOTHING);
});

test.each(['deleted', 'away', 'paused'])('a slot that ended as %s is not shown', (reason) => {
  expect(agendaAt(MONDAY_MORNING, [endSlot(lunch, reason)])).toEqual(NOTHING);
});

test('the slot of a meal that is over is not shown', () => {
  expect(agendaAt(matched.endsAt, [matched])).toEqual(NOTHING);
});

test('the soonest match comes first', () => {
  const later = aMatch([kim, lee], { date: '2027-01-12' }).match;

  expect(activeMatches([later, match], MONDAY_MORNING)).toEqual([match, later]);
});

test('a match is no longer active an hour after its time', () => {
  expect(activeMatches([match], match.meetsAt + HOUR)).toEqual([]);
});

test('a matched slot says whom it is with', () => {
  expect(describeSlot(matched, [match], READER).summary).toBe('Lunch with Lee');
});

test('a reopened slot says who cancelled', () => {
  const reopened = { ...matched, state: 'open', matchId: null };
  const cancelled = { ...match, state: 'cancelled', cancelledBy: lee.id };

  expect(describeSlot(reopened, [cancelled], READER).progress).toBe(
    'Lee cancelled · Looking again',
  );
});

test('a slot from a withdrawn match names nobody', () => {
  const reopened = { ...matched, state: 'open', matchId: null };

  expect(describeSlot(reopened, [{ ...match, state: 'cancelled' }], READER).progress).toBe(
    'Match cancelled · Looking again',
  );
});

test.each([
  [{ waitsForNew: true }, 'Looking for someone new until Fri 15 Jan, 15:00'],
  [{ hasWaitingPartner: true }, 'May get a match on Fri 15 Jan, 15:00'],
  [{ matchesLeft: 0 }, 'Resting · your week is full'],
])('next Monday’s slot with %j says "%s"', (fields, progress) => {
  expect(describeSlot(aSlot(kim, { date: '2027-01-18', ...fields }), [], READER).progress).toBe(
    progress,
  );
});

test('a post says whom it matched, and what still waits', () => {
  const waiting = { ...lunch, waitsForNew: true };

  expect(describePost([matched, waiting, waiting], [match], kim.id)).toBe(
    'Matched with Lee on Mon 11 Jan; 2 dates are looking for someone new.',
  );
});
