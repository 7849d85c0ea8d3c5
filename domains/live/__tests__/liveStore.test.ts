import { delay, noop } from 'es-toolkit';

import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { createLiveStore } from '@/domains/live/liveStore';
import { openCache } from '@/storage/cache';

let cache, live, report, release;

beforeEach(async () => {
  cache = openCache(createMemoryStorage())('slots');
  await cache.write(['saved']);
  const watch = (onData) => {
    report = onData;
    return noop;
  };
  live = createLiveStore({ key: 'slots', watch }, cache);
  release = live.retain();
});

afterEach(() => release());

test('the empty snapshot of a start offline wipes nothing', async () => {
  report({ data: [], isCurrent: false });
  await delay(0);

  expect(live.store.getState().data).toEqual(['saved']);
  expect(await cache.read()).toEqual(['saved']);
});

test('a saved copy that loads late does not replace the server’s', async () => {
  report({ data: ['fresh'], isCurrent: true });
  await delay(0);

  expect(live.store.getState().data).toEqual(['fresh']);
});

test('what the server sends is saved', async () => {
  report({ data: ['fresh'], isCurrent: true });
  await delay(0);

  expect(await cache.read()).toEqual(['fresh']);
});
