import { uniqBy } from 'es-toolkit';

import { boundsAround, contains, intersects } from '@/core/geo/bounds';
import { distanceM, type Position } from '@/core/geo/position';
import { describeDistance, walkingMinutes } from '@/core/geo/wording';
import { RADIUS_M, RADIUS_STEPS_M, roundRadius } from '@/core/model/slot';
import { countOf } from '@/core/text/countOf';

import type { Region } from './region';

export function nearestStep(radiusM: number): number {
  return RADIUS_STEPS_M.indexOf(roundRadius(radiusM));
}

/** The ring's share of the map's height. It grows with the radius while the map zooms out. */
export function ringShare(radiusM: number): number {
  const progress = Math.log(radiusM / RADIUS_M.min) / Math.log(RADIUS_M.max / RADIUS_M.min);
  return 0.68 + 0.18 * Math.sqrt(progress);
}

export function describeRadius(radiusM: number): string {
  return `${describeDistance(radiusM)} · about ${walkingMinutes(radiusM)} min on foot`;
}

/** Says how many places to eat lie in a ring, and no more than the bundled regions can tell. */
export function describePlacesToEat(regions: Region[], center: Position, radiusM: number): string {
  const ring = boundsAround(center, radiusM);
  const nearby = regions.filter(({ bounds }) => intersects(bounds, ring));
  const inside = nearby
    .flatMap((region) => region.names().places)
    .filter(
      ([, , kind, lat, lng]) => kind === 'food' && distanceM(center, { lat, lng }) <= radiusM,
    );
  const count = uniqBy(inside, String).length;

  const isAllMapped = [
    { ...center, lat: ring.north },
    { ...center, lat: ring.south },
    { ...center, lng: ring.east },
    { ...center, lng: ring.west },
  ].every((extreme) => nearby.some(({ bounds }) => contains(bounds, extreme)));

  if (count === 0)
    return isAllMapped ? 'No places to eat on the map here' : 'Places to eat aren’t mapped here';
  const places = countOf(count, 'place');
  return isAllMapped
    ? `${places} to eat in this radius`
    : `At least ${places} to eat in this radius`;
}
