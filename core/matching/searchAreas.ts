import { groupBy, sortBy } from 'es-toolkit';
import { geohashQueryBounds } from 'geofire-common';

import type { Position } from '@/core/geo/position';
import type { CalendarDate } from '@/core/time/types';

import type { PoolSlot } from './pool';

/** Where to look for slots of one date, kind and size. */
export type Search = Position & Pick<PoolSlot, 'date' | 'kind' | 'groupSize' | 'radiusM'>;

/** What one query reads: a range of geohashes, on some dates. */
export type Area = Pick<Search, 'kind' | 'groupSize'> & {
  from: string;
  to: string;
  dates: CalendarDate[];
};

type Cell = Omit<Area, 'dates'> & { date: CalendarDate };

// The library's bounds can miss a point right at the radius.
const RADIUS_MARGIN = 1.01;

function cellsOf({ date, kind, groupSize, lat, lng, radiusM }: Search): Cell[] {
  const bounds = geohashQueryBounds([lat, lng], radiusM * RADIUS_MARGIN);
  return bounds.map(([from, to]) => ({ date, kind, groupSize, from, to }));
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

/** The areas that cover the searches. None overlaps another, so no slot is read twice. */
export function searchAreas(searches: Search[]): Area[] {
  const byMeal = groupBy(searches, ({ date, kind, groupSize }) => `${date} ${kind} ${groupSize}`);
  const cells = Object.values(byMeal).flatMap((same) => joinOverlapping(same.flatMap(cellsOf)));

  const areas = new Map<string, Area>();
  for (const { date, ...cell } of cells) {
    const key = Object.values(cell).join(' ');
    areas.set(key, { ...cell, dates: [...(areas.get(key)?.dates ?? []), date] });
  }
  return [...areas.values()];
}
