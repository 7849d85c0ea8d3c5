import { chatRows, ownLastId } from '@/core/chat/rows';
import { DAY, MINUTE } from '@/core/time/durations';
import { aText } from '@/dev/testing/messages';

const NOON = new Date(2027, 0, 11, 12).getTime();

const from = (senderId, fields = {}) => aText({ senderId, sentAt: NOON, ...fields });

const unsent = (id, status = 'sending', writtenAt = NOON) => ({
  ...from('kim', { id }),
  status,
  writtenAt,
});

function rowsOf(oldestFirst, { outbox = [], blockedIds = [] } = {}) {
  return chatRows({ userId: 'kim', messages: oldestFirst.toReversed(), outbox, blockedIds });
}

const typesOf = (rows) => rows.map(({ type }) => type);
const groupEndsOf = (rows) => rows.slice(1).map(({ endsGroup }) => endsGroup);

test('each day opens with a separator', () => {
  const rows = rowsOf([from('kim'), from('lee'), from('lee', { sentAt: NOON + DAY })]);

  expect(typesOf(rows)).toEqual(['day', 'outgoing', 'incoming', 'day', 'incoming']);
});

test('one sender’s messages in a row make a group', () => {
  const rows = rowsOf([from('lee'), from('lee'), from('oli')]);

  expect(groupEndsOf(rows)).toEqual([false, true, true]);
});

test('a silence ends a group', () => {
  const rows = rowsOf([from('lee'), from('lee', { sentAt: NOON + 6 * MINUTE })]);

  expect(groupEndsOf(rows)).toEqual([true, true]);
});

test('a sent message shares no mark with one that is on its way', () => {
  const rows = rowsOf([from('kim')], { outbox: [unsent('a'), unsent('b')] });

  expect(groupEndsOf(rows)).toEqual([true, false, true]);
});

test('each failed message stands alone', () => {
  const rows = rowsOf([], { outbox: [unsent('a', 'failed'), unsent('b', 'failed')] });

  expect(groupEndsOf(rows)).toEqual([true, true]);
});

test('a message that has arrived shows once, though the outbox still has it', () => {
  const rows = rowsOf([from('kim', { id: 'a' })], { outbox: [unsent('a')] });

  expect(rows).toMatchObject([{ type: 'day' }, { id: 'a', status: 'sent' }]);
});

test('an unsent message from yesterday stands last, under no second separator', () => {
  const rows = rowsOf([from('lee')], { outbox: [unsent('a', 'sending', NOON - DAY)] });

  expect(typesOf(rows)).toEqual(['day', 'incoming', 'outgoing']);
});

test('a blocked member’s messages and proposals are hidden', () => {
  const messages = [from('lee'), from('lee', { type: 'place' }), from('oli')];

  expect(rowsOf(messages, { blockedIds: ['lee'] })).toMatchObject([
    { type: 'day' },
    { senderId: 'oli' },
  ]);
});

test('a cancellation shows even when it came from a blocked member', () => {
  const rows = rowsOf([from('lee', { type: 'system' })], { blockedIds: ['lee'] });

  expect(typesOf(rows)).toEqual(['day', 'system']);
});

test('the thread follows the member’s own last card, and not a partner’s', () => {
  const proposal = { type: 'place', id: 'ramen' };

  expect(ownLastId(rowsOf([from('kim', proposal)]), 'kim')).toBe('ramen');
  expect(ownLastId(rowsOf([from('lee', proposal)]), 'kim')).toBeUndefined();
});

test('the result of a blocked member’s round is hidden', () => {
  const result = from('system', { type: 'balance', payload: { startedBy: 'lee' } });

  expect(rowsOf([result], { blockedIds: ['lee'] })).toEqual([]);
});

test('a message of an unknown type gets a row that says so', () => {
  expect(typesOf(rowsOf([from('lee', { type: 'poll' })]))).toEqual(['day', 'unknown']);
});
