import { range, sumBy } from 'es-toolkit';

import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { CACHE_BYTES, openCache } from '@/storage/cache';

const LONG_CHAT = '점심'.repeat(15_000);

let phone, cached;

beforeEach(() => {
  phone = createMemoryStorage();
  cached = openCache(phone);
});

const bytesOnPhone = () => sumBy([...phone.files.values()], (json) => Buffer.byteLength(json));

const saveChats = (count, chat = LONG_CHAT) =>
  Promise.all(range(count).map((number) => cached(`chat ${number}`).write(chat)));

test('an entry is there after a restart', async () => {
  await cached('slots').write(['lunch']);

  expect(await openCache(phone)('slots').read()).toEqual(['lunch']);
});

test('the budget holds in bytes, whatever the script', async () => {
  await saveChats(100);

  expect(bytesOnPhone()).toBeLessThan(CACHE_BYTES);
});

test('the budget holds across restarts', async () => {
  for (const number of range(100)) await openCache(phone)(`chat ${number}`).write(LONG_CHAT);

  expect(bytesOnPhone()).toBeLessThan(CACHE_BYTES);
});

test('years of tiny entries do not pile up', async () => {
  await saveChats(1000, 'Hi');

  expect(phone.files.size).toBeLessThan(300);
});

test('the entry written longest ago goes first', async () => {
  await saveChats(30);

  expect(await cached('chat 0').read()).toBeUndefined();
  expect(await cached('chat 29').read()).toBe(LONG_CHAT);
});

test('an entry in use stays, however long ago it was written', async () => {
  cached('slots').hold();
  await cached('slots').write(['lunch']);
  await saveChats(30);

  expect(await cached('slots').read()).toEqual(['lunch']);
});

test('an entry too large to keep leaves no stale copy', async () => {
  await cached('chat').write('Hi');
  await cached('chat').write('a'.repeat(CACHE_BYTES));

  expect(await cached('chat').read()).toBeUndefined();
});
