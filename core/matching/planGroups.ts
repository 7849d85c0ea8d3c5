import { groupBy, sortBy } from 'es-toolkit';

import type { Instant } from '@/core/time/types';

import { buildGraph } from './planner/graph';
import { planMeal } from './planner/planMeal';
import { candidatesIn, mealOf, recordMeeting, type Candidate, type Pool } from './pool';

/** The groups to book, by date. The members of a group count as having met at later meals. */
export function planGroups(pool: Pool, now: Instant): Candidate[][] {
  const byMeal = Object.entries(groupBy(candidatesIn(pool), ({ slot }) => mealOf(slot)));

  return sortBy(byMeal, [([meal]) => meal]).flatMap(([, candidates]) => {
    const groups = planMeal(buildGraph(candidates, now));
    for (const group of groups) recordMeeting(group.map(({ member }) => member));
    return groups;
  });
}
