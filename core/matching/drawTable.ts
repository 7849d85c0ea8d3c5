import type { Dice } from './dice';
import { isStanding, type Guest, type Table } from './guests';
import { haveMet } from './rules';

/** In a crowd, a few of the options serve as well as all of them. */
const MAX_OPTIONS = 40;

function someOf(options: Guest[], dice: Dice): Guest[] {
  if (options.length <= MAX_OPTIONS) return options;
  return Array.from({ length: MAX_OPTIONS }, () => dice.pick(options));
}

/** Narrows the options to the better ones four times in five, so that no table is ruled out. */
function favour(options: Guest[], isBetter: (option: Guest) => boolean, dice: Dice): Guest[] {
  const better = dice.below(5) === 0 ? [] : options.filter(isBetter);
  return better.length > 0 ? better : options;
}

/** Favours whoever breaks up no further table by coming, and then whoever is new to all. */
function drawNext(table: Guest[], options: Guest[], dice: Dice): Guest {
  const handy =
    table.length === 1
      ? options
      : favour(
          options,
          (option) => isStanding(option) || table.some((guest) => guest.table === option.table),
          dice,
        );
  return dice.pick(
    favour(handy, (option) => !table.some((guest) => haveMet(guest.member, option.member)), dice),
  );
}

/** A random table for a guest from some of their partners, unless the draw meets a dead end. */
export function drawTable(guest: Guest, partners: Guest[], dice: Dice): Table | undefined {
  const table = [guest];
  let options = someOf(partners, dice);
  while (options.length > 0) {
    const next = drawNext(table, options, dice);
    table.push(next);
    if (table.length === guest.slot.groupSize) return table;
    options = options.filter((option) => next.partners.includes(option));
  }
  return undefined;
}
