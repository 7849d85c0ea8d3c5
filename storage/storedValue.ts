import AsyncStorage from '@react-native-async-storage/async-storage';

/** Starts every key. A change to what is stored under it needs a new version and a migration. */
export const FORMAT = 'noonish/v1';

export type StoredValue<Value> = {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
};

export function storedValue<Value>(name: string): StoredValue<Value> {
  const key = `${FORMAT}/${name}`;
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      return json === null ? undefined : (JSON.parse(json) as Value);
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
