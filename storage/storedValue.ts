import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Starts every key. A change to what is stored under it needs a new version and a migration. */
export const FORMAT = 'noonish/v1';

export type StoredValue<Value> = {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
};

/** A value that fails its schema is set aside, so it fails one read and is absent from then on. */
export function storedValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const key = `${FORMAT}/${name}`;
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      if (json === null) return undefined;
      try {
        return schema.parse(JSON.parse(json));
      } catch (error) {
        await AsyncStorage.setItem(`${key}.unreadable`, json);
        await AsyncStorage.removeItem(key);
        throw error;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
