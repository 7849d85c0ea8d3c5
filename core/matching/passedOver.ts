import { groupBy } from 'es-toolkit';

import type { Instant } from '@/core/time/types';

import { chanceOfFit } from './grid';
import { candidatesIn, type Candidate, type Pool } from './pool';
import { isWaitingForNew } from './rules';

function fitOnlyFromCutOff(waiting: Candidate, other: Candidate, now: Instant): boolean {
  const { date, groupSize, cutOffAt } = waiting.slot;
  if (other.slot.date !== date || groupSize !== 2) return false;
  return !chanceOfFit(waiting, other, now) && chanceOfFit(waiting, other, cutOffAt) !== null;
}

/** The ids of the slots that a waiting slot for two passes over until its cut-off. */
export function findPassedOver(pool: Pool, now: Instant): Set<string> {
  // The result is a hint, and a member's list of addresses to avoid changes none of their hints.
  const users = pool.users.map((user) => ({ ...user, avoidedAddresses: [] }));
  const candidates = candidatesIn({ ...pool, users });
  const byOwner = groupBy(candidates, ({ member }) => member.id);

  const passedOver = candidates
    .filter(({ slot }) => isWaitingForNew(slot, now))
    .flatMap((waiting) => {
      const { met, cancelledWith } = waiting.member;
      return [...met, ...cancelledWith.map(({ member }) => member)]
        .flatMap(({ id }) => byOwner[id] ?? [])
        .filter((other) => fitOnlyFromCutOff(waiting, other, now));
    });
  return new Set(passedOver.map(({ slot }) => slot.id));
}
