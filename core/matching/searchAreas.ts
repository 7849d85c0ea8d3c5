import { groupBy, partition } from 'es-toolkit';

import { boxesAround, enclosing, intersects, type Bounds } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import type { CalendarDate } from '@/core/time/types';

import { mealOf, type PoolSlot } from './pool';

/** Where to look for slots of one date, kind and size. */
export type Search = Position &
  Pick<PoolSlot, 'date' | 'kind' | 'groupSize' | 'radiusM' | 'target' | 'companyId'>;

/** A box to read, on some dates. */
export type Area = Pick<Search, 'kind' | 'groupSize'> & {
  /** Null for the slots of every company. */
  companyId: string | null;
  box: Bounds;
  dates: CalendarDate[];
};

/** A slot for its own company fits no other company's, so those need not be read. */
function onlyCompanyOf({ target, companyId }: Search): string | null {
  return target === 'company' ? companyId : null;
}

function areasOf(search: Search): Area[] {
  const { date, kind, groupSize, radiusM } = search;
  const meal = { kind, groupSize, companyId: onlyCompanyOf(search), dates: [date] };
  return boxesAround(search, radiusM).map((box) => ({ ...meal, box }));
}

/** Adds an area to some that don't overlap, as one with all those that it reaches into. */
function joinedWith(areas: Area[], area: Area): Area[] {
  const [reached, others] = partition(areas, ({ box }) => intersects(box, area.box));
  if (reached.length === 0) return [...others, area];
  return joinedWith(others, { ...area, box: enclosing([area, ...reached].map(({ box }) => box)) });
}

/** The areas that cover the searches. Those of one meal and company don't overlap. */
export function searchAreas(searches: Search[]): Area[] {
  const byMeal = groupBy(searches, (search) => [mealOf(search), onlyCompanyOf(search)].join());
  const daily = Object.values(byMeal).flatMap((same) =>
    same.flatMap(areasOf).reduce(joinedWith, []),
  );

  const areas = new Map<string, Area>();
  for (const { dates, ...place } of daily) {
    const key = JSON.stringify(place);
    areas.set(key, { ...place, dates: [...(areas.get(key)?.dates ?? []), ...dates] });
  }
  return [...areas.values()];
}
