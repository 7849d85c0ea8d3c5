import type { StoredValue } from '@/storage/storedValue';

/** A phone's storage in a map, for code that runs without React Native. */
export function createMemoryStorage() {
  const files = new Map<string, string>();

  function value<Value>(name: string): StoredValue<Value> {
    return {
      read() {
        const json = files.get(name);
        return Promise.resolve(json === undefined ? undefined : (JSON.parse(json) as Value));
      },
      write(next) {
        files.set(name, JSON.stringify(next));
        return Promise.resolve();
      },
    };
  }

  function remove(names: string[]) {
    for (const name of names) files.delete(name);
    return Promise.resolve();
  }

  return { files, value, remove };
}
