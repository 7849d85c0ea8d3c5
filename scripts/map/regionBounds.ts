import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { centerOf, type Bounds } from '@/core/geo/bounds';
import { worldWidthM } from '@/core/map/mercator';
import { Refusal } from '@/core/refusal';

import { layerOf, nameKindOf } from './classify';
import { boundsOf, type OsmFeature } from './feature';

/** Every region ships inside the app, at about 120 kB for a square kilometre of dense city. */
const MAX_AREA_KM2 = 100;

/** A few far-off buildings come along with an extract, such as those of a campus's other site. */
const STRAY_SHARE = 0.001;

const lng = z.number().min(-180).max(180);
const lat = z.number().min(-85).max(85);
const bboxSchema = z
  .tuple([lng, lat, lng, lat])
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west < east && south < north);

export function parseBbox(text: string): Bounds {
  const parsed = bboxSchema.safeParse(
    text
      .trim()
      .split(/[\s,]+/)
      .map(Number),
  );
  if (!parsed.success) {
    throw new Refusal(
      'invalid-argument',
      '--bbox takes west, south, east and north in degrees, such as 24.93,60.16,24.96,60.18.',
    );
  }
  return parsed.data;
}

export function areaKm2(bounds: Bounds): number {
  const widthM = ((bounds.east - bounds.west) / 360) * worldWidthM(centerOf(bounds).lat);
  const heightM = ((bounds.north - bounds.south) / 360) * worldWidthM(0);
  return (widthM * heightM) / 1e6;
}

export function requireDistrictSize(bounds: Bounds): void {
  if (areaKm2(bounds) <= MAX_AREA_KM2) return;
  throw new Refusal(
    'invalid-argument',
    `That covers ${Math.ceil(areaKm2(bounds))} km², and a region can have ${MAX_AREA_KM2}. Choose a smaller part with --bbox.`,
  );
}

/** For an extract that states no bounds. Its roads and rails run far beyond it; houses don't. */
export function builtUpBounds(features: OsmFeature[]): Bounds {
  const built = features.filter(
    (feature) => layerOf(feature) === 'building' || nameKindOf(feature) === 'food',
  );
  if (built.length < 2) {
    throw new Refusal('invalid-argument', "The file doesn't show what it covers. Give --bbox.");
  }
  const extents = built.map(({ geometry }) => boundsOf([geometry]));
  const strays = Math.floor(extents.length * STRAY_SHARE);
  const outermost = (side: keyof Bounds, order: 'asc' | 'desc') =>
    orderBy(extents, [side], [order])[strays]?.[side] ?? 0;
  return {
    west: outermost('west', 'asc'),
    south: outermost('south', 'asc'),
    east: outermost('east', 'desc'),
    north: outermost('north', 'desc'),
  };
}
