import { groupBy, sortBy } from 'es-toolkit';

import { GROUP_SIZES } from '@/core/model/slot';
import { workWeekOf } from '@/core/slots/dates';
import type { Instant } from '@/core/time/types';

import { buildGraph } from './planner/graph';
import { planMeal } from './planner/planMeal';
import {
  candidatesIn,
  mealOf,
  recordMeeting,
  type Candidate,
  type Pool,
  type PoolSlot,
} from './pool';
import { acceptsSize } from './rules';

const LARGEST_FIRST = [...GROUP_SIZES].reverse();

const weekOfSeries = ({ seriesId, date }: PoolSlot) => [seriesId, ...workWeekOf(date)].join();

function planEverySize(candidates: Candidate[], now: Instant): Candidate[][] {
  const plannedIds = new Set<string>();
  return LARGEST_FIRST.flatMap((size) => {
    const available = candidates.filter(
      ({ slot }) => acceptsSize(slot, size, now) && !plannedIds.has(slot.id),
    );
    const groups = planMeal(buildGraph(available, size, now));
    for (const { slot } of groups.flat()) plannedIds.add(slot.id);
    return groups;
  });
}

/** The groups to book, by date. At later meals a group has met, and has used up its weekly limits. */
export function planGroups(pool: Pool, now: Instant): Candidate[][] {
  const byMeal = Object.entries(groupBy(candidatesIn(pool), ({ slot }) => mealOf(slot)));
  const plannedByWeek = new Map<string, number>();
  const countPlanned = (slot: PoolSlot) => plannedByWeek.get(weekOfSeries(slot)) ?? 0;
  const isUnderLimit = ({ slot }: Candidate) =>
    slot.matchesLeft === null || countPlanned(slot) < slot.matchesLeft;

  return sortBy(byMeal, [([meal]) => meal]).flatMap(([, candidates]) => {
    const groups = planEverySize(candidates.filter(isUnderLimit), now);
    for (const group of groups) recordMeeting(group.map(({ member }) => member));
    for (const { slot } of groups.flat()) {
      if (slot.matchesLeft !== null) plannedByWeek.set(weekOfSeries(slot), countPlanned(slot) + 1);
    }
    return groups;
  });
}
