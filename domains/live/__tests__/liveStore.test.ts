import { delay, identity } from 'es-toolkit';

import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { createLiveStore } from '@/domains/live/liveStore';
import { openCache } from '@/storage/cache';

let cache, live, report, release, unsubscribe;

beforeEach(async () => {
  cache = openCache(createMemoryStorage())('slots');
  await cache.write(['saved']);
  unsubscribe = jest.fn();
  const watch = (onData) => {
    report = onData;
    return unsubscribe;
  };
  live = createLiveStore({ key: 'slots', watch, upgrade: identity }, cache);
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

test('it stops listening when its last screen closes', () => {
  release();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('it keeps listening while another screen uses it', () => {
  live.retain()();

  expect(unsubscribe).not.toHaveBeenCalled();
});

test('a saved copy is upgraded as it loads', async () => {
  const { store } = createLiveStore({ upgrade: (saved) => [...saved, 'upgraded'] }, cache);
  await delay(0);

  expect(store.getState().data).toEqual(['saved', 'upgraded']);
});

describe('when the server falls silent', () => {
  beforeEach(() => {
    report({ data: ['fresh'], isCurrent: true });
    jest.useFakeTimers();
    report({ data: ['fresh'], isCurrent: false });
  });

  afterEach(() => jest.useRealTimers());

  test('the feed soon counts as failed, and keeps its data', () => {
    jest.runAllTimers();

    expect(live.store.getState()).toMatchObject({ data: ['fresh'], hasFailed: true });
  });

  test('only for a moment, the feed does not fail', () => {
    report({ data: ['fresh'], isCurrent: true });
    jest.runAllTimers();

    expect(live.store.getState().hasFailed).toBe(false);
  });
});
