import { DAY } from '@/core/time/durations';
import { aMatch, aSlot, aUser, metresNorth, MONDAY_MORNING } from '@/dev/testing/fixtures';

import * as audits from './audits';

const [kim, lee] = [aUser({ id: 'kim' }), aUser({ id: 'lee' })];
const { match, slots } = aMatch([kim, lee], { waitsForNew: true });
const earlier = aMatch([kim, lee], { date: '2027-01-04' }).match;
const open = [aSlot(kim), aSlot(lee)];
const blocks = [{ blockerId: 'lee', blockedId: 'kim' }];

const sound = { now: MONDAY_MORNING, users: { kim, lee }, slots, matches: [match], blocks: [] };
const withLee = (fields) => ({ users: { kim, lee: { ...lee, ...fields } } });
const run = (audit, fault) => audits[audit]({ ...sound, ...fault }, (other) => other === match);

test.each([
  ['slotsInTwoMatches', { matches: [match, { ...match, id: 'twin' }] }],
  ['slotsWithoutMatch', { matches: [{ ...match, state: 'cancelled' }] }],
  ['seatsWithoutSlot', { slots: [] }],
  ['overlappingSlots', { slots: [...slots, ...open] }],
  ['unbookedGroups', { slots: open }],
  ['leftovers', { blocks }],
])('%s finds its fault', (audit, fault) => {
  expect(run(audit, fault)).not.toEqual([]);
});

test.each([
  ['wrong size', { slots: [slots[0]] }],
  ['different meals', { slots: [slots[0], { ...slots[1], kind: 'coffee' }] }],
  ['too little time', { now: match.window.endsAt }],
  ['no access', withLee({ status: 'removed' })],
  ['one team', withLee({ team: kim.team.toUpperCase() })],
  ['another company', withLee({ companyId: 'globex' })],
  ['too far', withLee(metresNorth(501))],
  ['a full week', { slots: [slots[0], { ...slots[1], perWeek: 0 }] }],
  ['a block', { blocks }],
  ['a cancellation', { matches: [{ ...match, state: 'cancelled', cancelledBy: 'kim' }, match] }],
  ['not new', { now: MONDAY_MORNING - 4 * DAY, matches: [earlier, match] }],
])('a booking is faulted for: %s', (objection, fault) => {
  expect(run('brokenRules', fault)).toEqual([expect.stringContaining(objection)]);
});
