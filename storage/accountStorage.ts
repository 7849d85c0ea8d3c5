import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORMAT, storedValue, type StoredValue } from './storedValue';

/** What the phone keeps for one account, apart from what it keeps for any other. */
export function openAccountStorage(userId: string) {
  const folder = `accounts/${userId}/`;
  let isErased = false;

  return {
    value<Value>(name: string): StoredValue<Value> {
      const { read, write } = storedValue<Value>(folder + name);
      // A reply that is still on its way must not put data back after signing out.
      return { read, write: (value) => (isErased ? Promise.resolve() : write(value)) };
    },

    async erase(): Promise<void> {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${FORMAT}/${folder}`)));
    },
  };
}

export type AccountStorage = ReturnType<typeof openAccountStorage>;
