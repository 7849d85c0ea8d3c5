import { isStanding, type Guest, type Table } from './guests';
import type { Trial } from './trial';

/**
 * The new pairs that seat a standing guest and unseat nobody: the guest takes somebody's partner,
 * that somebody takes another's, and so on, until one finds a partner who was standing too.
 */
function findChain(start: Guest, deadEnds: Set<Guest>): Table[] {
  // Each guest who can be left single, with the new pairs that leave them so. It grows as it is read.
  const chains = new Map<Guest, Table[]>([[start, []]]);

  for (const [single, chain] of chains) {
    for (const partner of single.partners) {
      const leftBehind = partner.table?.find((guest) => guest !== partner);
      if (leftBehind && (chains.has(leftBehind) || deadEnds.has(leftBehind))) continue;
      if (chain.some((pair) => pair.includes(partner))) continue;

      const longer = [...chain, [single, partner]];
      if (!leftBehind) return longer;
      chains.set(leftBehind, longer);
    }
  }
  for (const single of chains.keys()) deadEnds.add(single);
  return [];
}

/** Seats more pairs by changing partners along chains, which are known as augmenting paths. */
export function seatAlongChains(guests: Guest[], trial: Trial): void {
  const deadEnds = new Set<Guest>();
  for (const guest of guests) {
    if (isStanding(guest)) findChain(guest, deadEnds).forEach((pair) => trial.lay(pair));
  }
}
