import { regions } from '@/assets/maps';
import type { Position } from '@/core/geo/position';
import { searchRegions, type MapResult } from '@/core/map/search';

/** Searches the bundled streets, addresses and places, on the phone and without a network. */
export function searchMap(query: string, near: Position): MapResult[] {
  return searchRegions(regions, query, near);
}
