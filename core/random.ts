import { invariant } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = {
  below: (limit: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
};

/** The same seed gives the same numbers. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const below = (limit: number) => uniformInt(generator, 0, limit - 1);
  return {
    below,
    pick(items) {
      const item = items[below(items.length)];
      invariant(item !== undefined, 'There is nothing to pick from.');
      return item;
    },
  };
}
