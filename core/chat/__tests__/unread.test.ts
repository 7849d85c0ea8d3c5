import { isUnread } from '@/core/chat/unread';
import { DAY } from '@/core/time/durations';
import { aMatch, aUser, MONDAY_MORNING } from '@/dev/testing/fixtures';

const { match } = aMatch([aUser({ id: 'kim' }), aUser({ id: 'lee' })]);
const kim = { userId: 'kim', marks: [], blockedIds: [] };

const lastFrom = (senderId) => ({
  ...match,
  lastMessage: { id: 'last', senderId, body: 'Hi', sentAt: MONDAY_MORNING + 100 },
  lastSentAt: { [senderId]: MONDAY_MORNING + 100 },
});
const havingRead = (readUpTo) => ({ ...kim, marks: [{ matchId: match.id, readUpTo }] });

test('a new match is unread until its chat is opened', () => {
  expect(isUnread(match, kim, MONDAY_MORNING)).toBe(true);
  expect(isUnread(match, havingRead(MONDAY_MORNING + 1), MONDAY_MORNING)).toBe(false);
});

test('a partner’s message is unread until the mark reaches it', () => {
  expect(isUnread(lastFrom('lee'), havingRead(MONDAY_MORNING + 99), MONDAY_MORNING)).toBe(true);
  expect(isUnread(lastFrom('lee'), havingRead(MONDAY_MORNING + 100), MONDAY_MORNING)).toBe(false);
});

test('the member’s own message is not unread', () => {
  expect(isUnread(lastFrom('kim'), kim, MONDAY_MORNING)).toBe(false);
});

test('the member’s own message hides no unread one before it', () => {
  const answered = {
    ...lastFrom('kim'),
    lastSentAt: { lee: MONDAY_MORNING + 99, kim: MONDAY_MORNING + 100 },
  };

  expect(isUnread(answered, havingRead(MONDAY_MORNING + 98), MONDAY_MORNING)).toBe(true);
});

test('a blocked member’s message is not unread', () => {
  expect(isUnread(lastFrom('lee'), { ...kim, blockedIds: ['lee'] }, MONDAY_MORNING)).toBe(false);
});

test('a match that nobody wrote in stops being unread when its time has passed', () => {
  expect(isUnread(lastFrom('system'), kim, match.meetsAt)).toBe(false);
});

test('a message that is older than the marks on the phone is not unread', () => {
  expect(isUnread(lastFrom('lee'), kim, MONDAY_MORNING + 16 * DAY)).toBe(false);
});
