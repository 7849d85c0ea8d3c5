import type { Instant } from '@/core/time/types';

import type { Candidate } from './pool';
import { pairFits } from './rules';

/** A candidate, with everybody whom they fit. */
export type Guest = Candidate & { partners: Guest[] };

export function linkPartners(candidates: Candidate[], now: Instant): Guest[] {
  const guests = candidates.map(({ slot, member }): Guest => ({ slot, member, partners: [] }));
  for (const guest of guests) {
    guest.partners = guests.filter((other) => pairFits(guest, other, now));
  }
  return guests;
}
