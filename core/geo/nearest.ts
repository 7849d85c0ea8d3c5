import { minBy } from 'es-toolkit';

import { boundsAround, contains } from './bounds';
import { distanceM, type Position } from './position';

export function nearest<Place extends Position>(
  places: Place[],
  position: Position,
  withinM: number,
): Place | undefined {
  const box = boundsAround(position, withinM);
  const close = places.filter((place) => contains(box, place));
  const place = minBy(close, (other) => distanceM(position, other));
  return place && distanceM(position, place) <= withinM ? place : undefined;
}
