import { compact, sortBy, uniq } from 'es-toolkit';

import { withAChance } from './camps';
import { seededDice } from './dice';
import { isStanding, type Guest, type Table } from './guests';
import { improve } from './improve';
import { seatAlongChains } from './pairChain';
import { mostSeated, TIE_BREAKERS } from './preferences';
import { seatWithStanding } from './reshuffle';
import { tablesAmong } from './tablesAmong';
import { Trial } from './trial';

/** Any number does, as long as the same guests always get the same seats. */
const SEED = 1;

const partnerCount = (guest: Guest) => guest.partners.length;

/** Seats the guests of one meal, who all want the same size of table. */
export function seatGuests(everybody: Guest[]): Table[] {
  const size = everybody[0]?.slot.groupSize;
  if (!size) return [];

  const guests = size === 2 ? everybody.filter(partnerCount) : withAChance(everybody, size);
  const dice = seededDice(SEED);
  const seating = new Trial();

  seatWithStanding(sortBy(guests, [partnerCount, 'place']), seating, dice);
  if (size === 2) seatAlongChains(guests, seating);
  else improve(mostSeated, guests, size, dice);

  for (const preference of TIE_BREAKERS) improve(preference, guests, size, dice);

  // Random draws can miss a table, and no group that fits may be left standing.
  for (const table of tablesAmong(guests.filter(isStanding), size)) seating.lay(table);

  return uniq(compact(guests.map(({ table }) => table)));
}
