import { sumBy } from 'es-toolkit';

import type { Dice } from './dice';
import { isStanding, type Guest } from './guests';
import { PREFERENCES, type Preference } from './preferences';
import { reshuffleAround } from './reshuffle';

/** A count and not a time, so that the result is the same on every machine. */
function triesFor(preference: Preference, guests: Guest[], seekerCount: number): number {
  // A small pool is cheap to search thoroughly.
  const forAnyPool = Math.min(30 * guests.length, 1000);
  // However many seek a seat, there are only so many seats to take.
  const seatCount = sumBy(guests, (guest) => (isStanding(guest) ? 0 : 1));
  return forAnyPool + preference.tries * Math.min(seekerCount, seatCount);
}

/** Whoever already sits with all their partners has no other table to try. */
function hasChoice({ table, partners }: Guest): boolean {
  return table === null || partners.length >= table.length;
}

/** Reshuffles the seating for one preference, at no cost to the ones before it. */
export function improve(preference: Preference, guests: Guest[], size: number, dice: Dice): void {
  const atStake = PREFERENCES.slice(0, PREFERENCES.indexOf(preference) + 1);
  const seeks = (guest: Guest) => hasChoice(guest) && preference.couldGain(guest);
  let seekers = guests.filter(seeks);
  let triesLeft = (size - 1) * triesFor(preference, guests, seekers.length);

  while (seekers.length > 0) {
    const involved = new Set<Guest>();
    for (const seeker of seekers) {
      if (triesLeft-- === 0) return;
      involved.add(seeker);
      for (const moved of reshuffleAround(seeker, atStake, dice)) involved.add(moved);
    }
    seekers = [...involved].filter(seeks);
  }
}
