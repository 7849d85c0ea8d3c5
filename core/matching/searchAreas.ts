import { groupBy, sortBy } from 'es-toolkit';
import { geohashQueryBounds, type GeohashRange } from 'geofire-common';

import type { Position } from '@/core/geo/position';
import type { CalendarDate } from '@/core/time/types';

import { mealOf, type PoolSlot } from './pool';

/** Where to look for slots of one date, kind and size. */
export type Search = Position &
  Pick<PoolSlot, 'date' | 'kind' | 'groupSize' | 'radiusM' | 'target' | 'companyId'>;

/** What one query reads: a range of geohashes, on some dates. */
export type Area = Pick<Search, 'kind' | 'groupSize'> & {
  /** Null for the slots of every company. */
  companyId: string | null;
  from: string;
  to: string;
  dates: CalendarDate[];
};

type Cell = Omit<Area, 'dates'> & { date: CalendarDate };

// The library can miss a point right at the radius, and at a few radii it skips a row of cells.
// No two of those are 1% apart, so one of these margins always covers the circle.
const RADIUS_MARGINS = [1.01, 1.02];

// Around a pole it misses whole meridians, so a search there reads every cell.
const POLAR_LATITUDE = 89.9;

function rangesAround({ lat, lng, radiusM }: Search): GeohashRange[] {
  if (Math.abs(lat) > POLAR_LATITUDE) return [['0', '~']];
  return RADIUS_MARGINS.flatMap((margin) => geohashQueryBounds([lat, lng], radiusM * margin));
}

/** A slot for its own company fits no other company's, so those need not be read. */
function onlyCompanyOf({ target, companyId }: Search): string | null {
  return target === 'company' ? companyId : null;
}

function cellsOf(search: Search): Cell[] {
  const { date, kind, groupSize } = search;
  const companyId = onlyCompanyOf(search);
  return rangesAround(search).map(([from, to]) => ({ date, kind, groupSize, companyId, from, to }));
}

function joinOverlapping(cells: Cell[]): Cell[] {
  const joined: Cell[] = [];
  for (const cell of sortBy(cells, ['from'])) {
    const last = joined.at(-1);
    if (!last || last.to < cell.from) joined.push({ ...cell });
    else if (last.to < cell.to) last.to = cell.to;
  }
  return joined;
}

/** The areas that cover the searches. Those of one meal and company don't overlap. */
export function searchAreas(searches: Search[]): Area[] {
  const byMeal = groupBy(searches, (search) => [mealOf(search), onlyCompanyOf(search)].join());
  const cells = Object.values(byMeal).flatMap((same) => joinOverlapping(same.flatMap(cellsOf)));

  const areas = new Map<string, Area>();
  for (const { date, ...cell } of cells) {
    const key = Object.values(cell).join(' ');
    areas.set(key, { ...cell, dates: [...(areas.get(key)?.dates ?? []), date] });
  }
  return [...areas.values()];
}
