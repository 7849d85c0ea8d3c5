import type { CalendarDate, Instant } from '@/core/time/types';

import { chanceOfFit, snappedView } from './grid';
import type { Demand, FitBand } from './hints';
import type { Pool, PoolSlot } from './pool';

function bandOf(people: number): FitBand {
  if (people >= 15) return 'many';
  return people >= 5 ? 'several' : 'few';
}

/** `drafts` has a slot for each date to mark. The band counts the chosen dates only. */
export function estimateDemand(
  drafts: PoolSlot[],
  chosenDates: CalendarDate[],
  pool: Pool & { isComplete: boolean },
  now: Instant,
): Demand {
  const fits = drafts.flatMap((draft) => {
    const { own, others } = snappedView(draft, pool);
    return others.flatMap((other) => {
      const chance = chanceOfFit(own, other, now);
      return chance ? { date: draft.date, userId: other.member.id, chance } : [];
    });
  });

  const days: Demand['days'] = {};
  for (const { date, chance } of fits) if (days[date] !== 'likely') days[date] = chance;

  const chosen = fits.filter(({ date }) => chosenDates.includes(date));
  const likely = chosen.filter(({ chance }) => chance === 'likely');
  const people = new Set(likely.map(({ userId }) => userId)).size;
  if (people > 0) return { band: bandOf(people), days };
  return { band: chosen.length === 0 && pool.isComplete ? 'none' : 'maybe', days };
}
