import type { Dice } from './dice';
import { drawTable } from './drawTable';
import { isStanding, type Guest } from './guests';
import type { Preference } from './preferences';
import { Trial } from './trial';

/** How many guests in a row may take others' seats before a reshuffle is given up. */
const MAX_STEPS = 8;

/** Tries to seat each of the guests with others who are standing. */
export function seatWithStanding(guests: Guest[], trial: Trial, dice: Dice): void {
  for (const guest of guests) {
    const table = isStanding(guest) && drawTable(guest, guest.partners.filter(isStanding), dice);
    if (table) trial.lay(table);
  }
}

/**
 * Gives a guest a new table, then one of those who lost their seats to it, and so on. It stops as
 * soon as the seating is no worse than before, as an equal one can open the way to a better one.
 * It returns those who moved.
 */
export function reshuffleAround(guest: Guest, preferences: Preference[], dice: Dice): Guest[] {
  const trial = new Trial();
  let seekers = [guest];

  for (let step = 0; step < MAX_STEPS && seekers.length > 0; step++) {
    const seeker = dice.pick(seekers);
    const table = drawTable(seeker, seeker.partners, dice);
    if (!table) continue;

    const unseated = trial.lay(table);
    seatWithStanding(unseated, trial, dice);
    if (trial.gain(preferences) >= 0) return trial.movedGuests();
    seekers = [...seekers, ...unseated].filter(isStanding);
  }
  trial.undo();
  return [];
}
