import { groupBy, omit, partition } from 'es-toolkit';

import { boxesAround, enclosing, intersects, type Bounds } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import { GROUP_SIZES } from '@/core/model/slot';
import type { CalendarDate, Instant } from '@/core/time/types';

import { widenToCells } from './grid';
import type { PoolSlot } from './pool';
import { smallestSizeAt } from './rules';

/** Where to look for slots of one date, kind and size. */
export type Search = Position &
  Pick<PoolSlot, 'date' | 'kind' | 'groupSize' | 'radiusM' | 'target' | 'companyId'>;

/** A box to read, on some dates. */
export type Area = Pick<Search, 'kind' | 'groupSize'> & {
  /** Null for the slots that are open to any company. */
  companyId: string | null;
  box: Bounds;
  dates: CalendarDate[];
};

/** From the cut-off on, slots that were posted for a larger group can fit too. */
export function searchesFor(slot: PoolSlot, now: Instant): Search[] {
  const sizes =
    now < slot.cutOffAt
      ? [slot.groupSize]
      : GROUP_SIZES.filter((size) => size >= smallestSizeAt(slot, now));
  return sizes.map((groupSize) => ({ ...widenToCells(slot), groupSize }));
}

/** Another company's slots can fit only if both sides are open to any company. */
function areasOf(search: Search): Area[] {
  const { date, kind, groupSize, radiusM, target } = search;
  const companyIds = target === 'open' ? [search.companyId, null] : [search.companyId];
  return boxesAround(search, radiusM).flatMap((box) =>
    companyIds.map((companyId) => ({ kind, groupSize, companyId, box, dates: [date] })),
  );
}

/** Adds an area to some that don't overlap, as one with all those that it reaches into. */
function joinedWith(areas: Area[], area: Area): Area[] {
  const [reached, others] = partition(areas, ({ box }) => intersects(box, area.box));
  if (reached.length === 0) return [...others, area];
  return joinedWith(others, { ...area, box: enclosing([area, ...reached].map(({ box }) => box)) });
}

/** The areas that cover the searches. Those of one meal and company don't overlap. */
export function searchAreas(searches: Search[]): Area[] {
  const byMeal = groupBy(searches.flatMap(areasOf), (area) => JSON.stringify(omit(area, ['box'])));
  const daily = Object.values(byMeal).flatMap((same) => same.reduce(joinedWith, []));

  const areas = new Map<string, Area>();
  for (const { dates, ...place } of daily) {
    const key = JSON.stringify(place);
    areas.set(key, { ...place, dates: [...(areas.get(key)?.dates ?? []), ...dates] });
  }
  return [...areas.values()];
}
