import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { openAccountStorage } from '@/storage/accountStorage';

beforeEach(() => AsyncStorage.clear());

test('a write that comes after signing out stores nothing', async () => {
  const storage = openAccountStorage('kim');
  const drafts = storage.value('drafts');
  await storage.erase();

  await drafts.write(['Hello']);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('erasing one account leaves another', async () => {
  await openAccountStorage('kimberly').value('drafts').write(['Hello']);

  await openAccountStorage('kim').erase();

  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

describe.each(['{"cut off', '"not a list"'])('the stored value %s', (json) => {
  const KEY = 'noonish/v1/accounts/kim/drafts';
  const read = () => openAccountStorage('kim').value('drafts', z.string().array()).read();

  beforeEach(() => AsyncStorage.setItem(KEY, json));

  test('fails one read, and is absent from then on', async () => {
    await expect(read()).rejects.toThrow();
    await expect(read()).resolves.toBeUndefined();
  });

  test('is set aside, not erased', async () => {
    await expect(read()).rejects.toThrow();

    expect(await AsyncStorage.getItem(`${KEY}.unreadable`)).toBe(json);
  });
});
