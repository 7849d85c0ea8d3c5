import { minBy } from 'es-toolkit';

import { boundsAround, contains } from './bounds';
import { distanceM, type Position } from './position';

/** The places within so many metres, in their given order. */
export function within<Place extends Position>(
  places: Place[],
  position: Position,
  withinM: number,
): Place[] {
  const box = boundsAround(position, withinM);
  return places.filter((place) => contains(box, place) && distanceM(position, place) <= withinM);
}

export function nearest<Place extends Position>(
  places: Place[],
  position: Position,
  withinM: number,
): Place | undefined {
  return minBy(within(places, position, withinM), (place) => distanceM(position, place));
}
