import { omit } from 'es-toolkit';

import {
  chatTitle,
  describeState,
  partnerNames,
  partnerTeams,
  previewOf,
} from '@/core/chat/wording';
import { HOUR } from '@/core/time/durations';
import { aMatch, aUser } from '@/dev/testing/fixtures';
import { aMatchOf } from '@/dev/testing/plans';

const kim = aUser({ id: 'kim' });
const lee = aUser({ id: 'lee', displayName: 'Lee', team: 'Design' });
const oli = aUser({ id: 'oli', displayName: 'Oli', team: 'Sales', companyId: 'other' });
const pair = aMatch([kim, lee]).match;
const group = aMatch([kim, lee, oli]).match;

function preview(match, senderId, blockedIds = []) {
  const lastMessage = { id: 'last', senderId, body: 'Ramen\nor tacos?', sentAt: 0 };
  return previewOf({ ...match, lastMessage }, 'kim', blockedIds);
}

test('only an outsider’s team comes with a company', () => {
  expect(partnerTeams(group, 'kim')).toBe('Design, Sales at other.test');
});

test('a partner who has left is a former member without a team', () => {
  const left = { ...pair, cards: omit(pair.cards, ['lee']) };

  expect([partnerNames(left, 'kim'), partnerTeams(left, 'kim')]).toEqual(['Former member', '']);
});

test('a match reads as done by the clock, before the server says so', () => {
  expect(describeState(pair, pair.meetsAt + HOUR).label).toBe('Done');
});

test.each([
  ['a partner in a pair', pair, 'lee', 'Ramen or tacos?'],
  ['the reader', pair, 'kim', 'You: Ramen or tacos?'],
  ['a partner in a group', group, 'lee', 'Lee: Ramen or tacos?'],
])('the preview of a message from %s', (_, match, senderId, expected) => {
  expect(preview(match, senderId)).toBe(expected);
});

test('a preview hides a blocked member’s words', () => {
  expect(preview(group, 'lee', ['lee'])).toBe('Message hidden');
});

test.each([
  [['Kim', 'Lee Park'], 'Lee Park'],
  [['Kim', 'Lee Park', 'Oli Berg'], 'Lee and Oli'],
  [['Kim', 'Lee Park', 'Lee Berg'], 'Lee Park and Lee Berg'],
])('the chat of %j has the title "%s"', (names, title) => {
  expect(chatTitle(aMatchOf(names), 'kim')).toBe(title);
});
