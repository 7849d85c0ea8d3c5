import { invariant } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Dice = {
  below: (limit: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
};

/** The same seed gives the same throws. */
export function seededDice(seed: number): Dice {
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
