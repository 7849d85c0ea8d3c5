import { groupBy, orderBy } from 'es-toolkit';

import type { Guest } from './guests';

/**
 * Drops guests who plainly can't fill a table of this size with the others.
 *
 * It sorts everybody into camps within which nobody fits anybody, as in a team. A table takes at
 * most one guest from each, so three camps rule out a table for four without trying any.
 */
export function withAChance(guests: Guest[], size: number): Guest[] {
  if (size === 1) return guests;

  const camps = new Map<Guest, number>();
  function campsAround({ partners }: Guest): Set<number> {
    const around = new Set<number>();
    for (const partner of partners) {
      const camp = camps.get(partner);
      if (camp !== undefined) around.add(camp);
    }
    return around;
  }

  // Team by team, the largest first, which needs no more camps than there are teams.
  const teams = groupBy(guests, ({ member }) => `${member.companyId} ${member.teamKey}`);
  for (const guest of orderBy(Object.values(teams), ['length'], ['desc']).flat()) {
    const taken = campsAround(guest);
    let camp = 0;
    while (taken.has(camp)) camp++;
    camps.set(guest, camp);
  }
  return guests.filter((guest) => campsAround(guest).size >= size - 1);
}
