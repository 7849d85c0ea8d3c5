import { regions } from '@/assets/maps';
import { centerOf, contains } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';

export const mapRegions = regions.map(({ name, bounds }) => ({ name, center: centerOf(bounds) }));

export function isMapped(position: Position): boolean {
  return regions.some(({ bounds }) => contains(bounds, position));
}
