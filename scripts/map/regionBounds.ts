import { compact, orderBy } from 'es-toolkit';
import { z } from 'zod';

import { centerOf, type Bounds } from '@/core/geo/bounds';
import { worldWidthM } from '@/core/map/mercator';
import { Refusal } from '@/core/refusal';

/** Every region ships inside the app, at about 120 kB for a square kilometre of dense city. */
const MAX_AREA_KM2 = 100;

/** A few far-off buildings come along with an extract, such as those of a campus's other site. */
const STRAY_SHARE = 0.001;
const MIN_BUILDINGS = 2;

const hasArea = ({ west, south, east, north }: Bounds) => west < east && south < north;

const lng = z.number().min(-180).max(180);
const lat = z.number().min(-85).max(85);
const bboxSchema = z
  .tuple([lng, lat, lng, lat])
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(hasArea);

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

/** An extract's roads and rails run far beyond it, but its buildings end where it does. */
function builtUpBounds(buildings: Bounds[]): Bounds | undefined {
  if (buildings.length < MIN_BUILDINGS) return undefined;
  const strays = Math.floor(buildings.length * STRAY_SHARE);
  const outermost = (side: keyof Bounds, order: 'asc' | 'desc') =>
    orderBy(buildings, [side], [order])[strays]?.[side] ?? 0;
  return {
    west: outermost('west', 'asc'),
    south: outermost('south', 'asc'),
    east: outermost('east', 'desc'),
    north: outermost('north', 'desc'),
  };
}

/** The bounds that the operator chose and those that the file states, where there are any. */
export type GivenBounds = { chosen?: Bounds; stated?: Bounds };

/** Never more than the file covers: beyond that, its coast would break off and flood the land. */
export function regionBounds({ chosen, stated }: GivenBounds, buildings: Bounds[]): Bounds {
  const limits = compact([chosen, stated ?? builtUpBounds(buildings)]);
  if (limits.length === 0) {
    throw new Refusal('invalid-argument', "The file doesn't show what it covers. Give --bbox.");
  }
  const bounds = {
    west: Math.max(...limits.map(({ west }) => west)),
    south: Math.max(...limits.map(({ south }) => south)),
    east: Math.min(...limits.map(({ east }) => east)),
    north: Math.min(...limits.map(({ north }) => north)),
  };
  if (!hasArea(bounds)) {
    throw new Refusal(
      'invalid-argument',
      '--bbox lies outside the file. It takes longitude first.',
    );
  }
  requireDistrictSize(bounds);
  return bounds;
}
