import { withAChance } from './camps';
import type { Guest, Table } from './guests';

/** Fills tables from the guests until those who are left can't fill another. It overlooks none. */
export function* tablesAmong(guests: Guest[], size: number): Generator<Table, void, undefined> {
  if (size === 0) return yield [];

  const left = new Set(withAChance(guests, size));
  for (const first of left) {
    left.delete(first);
    const options = first.partners.filter((partner) => left.has(partner));
    const [others] = tablesAmong(options, size - 1);
    if (!others) continue;
    others.forEach((other) => left.delete(other));
    yield [first, ...others];
  }
}
