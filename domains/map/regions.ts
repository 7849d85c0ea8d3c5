import { regions } from '@/assets/maps';
import { centerOf } from '@/core/geo/bounds';

export const mapRegions = regions.map(({ name, bounds }) => ({ name, center: centerOf(bounds) }));
