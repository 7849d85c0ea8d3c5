import { noop, range } from 'es-toolkit';

import { DAY, SECOND } from '@/core/time/durations';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { createOutboxSender } from '@/domains/chat/outboxSender';
import { createOutbox } from '@/domains/chat/outbox';

let stored, outbox, deliver, sender;

const message = (id, fields = {}) => ({
  id,
  matchId: 'lunch',
  senderId: 'kim',
  body: id,
  writtenAt: 0,
  ...fields,
});
const entries = () => outbox.store.getState().map(({ id, status }) => `${id} ${status}`);
const attempts = () => deliver.mock.calls.map(([{ id }]) => id);

async function add(...ids) {
  for (const id of ids) await outbox.add(message(id));
}

async function goOnline() {
  sender.start();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  stored = createMemoryStorage().value('outbox');
  outbox = createOutbox(stored);
  deliver = jest.fn().mockResolvedValue('sent');
  sender = createOutboxSender(outbox, { deliver, onError: noop });
});

afterEach(() => jest.useRealTimers());

test('a message that the phone cannot store is not shown', async () => {
  jest.spyOn(stored, 'write').mockRejectedValue(new Error('The disk is full.'));

  await expect(add('a')).rejects.toThrow('The disk is full.');
  expect(entries()).toEqual([]);
});

test('a message written right after a restart queues behind the stored ones', async () => {
  await add('a');
  outbox = createOutbox(stored);
  await add('b');

  expect(entries()).toEqual(['a sending', 'b sending']);
});

test('nothing goes out while the phone is offline', async () => {
  await goOnline();
  sender.stop();
  await add('a');

  expect(attempts()).toEqual([]);
});

test('a message in doubt is tried again before the next one goes', async () => {
  deliver.mockRejectedValueOnce(new Error('No answer.'));
  await add('a', 'b');
  await goOnline();
  await jest.advanceTimersByTimeAsync(5 * SECOND);

  expect(attempts()).toEqual(['a', 'a', 'b']);
});

test('reconnecting does not send a message that is still on its way', async () => {
  deliver.mockReturnValue(new Promise(noop));
  await add('a');
  await goOnline();
  sender.stop();
  await goOnline();

  expect(attempts()).toEqual(['a']);
});

test('a refused message holds up no other', async () => {
  deliver.mockResolvedValueOnce('failed');
  await add('a', 'b');
  await goOnline();

  expect(entries()).toEqual(['a failed', 'b sent']);
});

test('a chat takes over only its own sent messages', async () => {
  await add('a', 'b');
  await outbox.add(message('c', { matchId: 'coffee' }));
  await outbox.setStatus('a', 'sent');
  await outbox.setStatus('c', 'sent');
  await outbox.trackDelivered('lunch')([]);

  expect(entries()).toEqual(['b sending', 'c sent']);
});

test.each([
  ['stays while the chat lags behind', [], ['a sent']],
  ['goes once the chat shows it', ['a'], []],
])('a message sent from an open chat %s', async (_, shownIds, left) => {
  const dropDelivered = outbox.trackDelivered('lunch');
  await add('a');
  await goOnline();

  await dropDelivered(shownIds);

  expect(entries()).toEqual(left);
});

test('age drops a sent message, and never an unsent one', async () => {
  await add('a', 'b', 'c');
  await outbox.setStatus('a', 'sent');
  await outbox.setStatus('b', 'failed');
  await outbox.add(message('d', { writtenAt: 400 * DAY }));

  expect(entries()).toEqual(['b failed', 'c sending', 'd sending']);
});

test('a full outbox refuses the next message', async () => {
  await add(...range(250).map(String));

  await expect(add('one more')).rejects.toThrow('250 messages are still unsent.');
});
