import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { openCache } from './cache';
import { FORMAT, storedValue, type StoredValue } from './storedValue';

/** What the phone keeps for one account, apart from what it keeps for any other. */
export function openAccountStorage(userId: string) {
  const folder = `accounts/${userId}/`;
  const prefix = `${FORMAT}/${folder}`;
  let isErased = false;

  function value<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
    const { read, write } = storedValue(folder + name, schema);
    // A reply that is still on its way must not put data back after signing out.
    return { read, write: (next) => (isErased ? Promise.resolve() : write(next)) };
  }

  const remove = (names: string[]) => AsyncStorage.multiRemove(names.map((name) => prefix + name));

  return {
    value,
    cached: openCache({ value, remove }),

    async erase(): Promise<void> {
      isErased = true;
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

export type AccountStorage = ReturnType<typeof openAccountStorage>;
