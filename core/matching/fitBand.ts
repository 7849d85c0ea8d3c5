import type { Instant } from '@/core/time/types';

import type { FitBand } from './hints';
import type { Pool, PoolSlot } from './pool';
import { pairFits } from './rules';
import { snappedView } from './snappedView';

function bandOf(people: number): FitBand {
  if (people >= 15) return 'many';
  if (people >= 5) return 'several';
  return people >= 1 ? 'few' : 'none';
}

/** Roughly how many people in the pool fit at least one of a member's draft slots. */
export function fitBand(drafts: PoolSlot[], pool: Pool, now: Instant): FitBand {
  const fitting = drafts.flatMap((draft) => {
    const { own, others } = snappedView(draft, pool);
    return others.filter((other) => pairFits(own, other, now));
  });
  return bandOf(new Set(fitting.map(({ member }) => member.id)).size);
}
