import AsyncStorage from '@react-native-async-storage/async-storage';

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
