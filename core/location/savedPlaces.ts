import type { NamedSite } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { lineSchema } from '@/core/text/characters';
import { isVisible, nameKey } from '@/core/text/tidy';

export const MAX_SAVED_PLACES = 5;

export const savedPlaceNameSchema = lineSchema(40).refine(isVisible, 'Give the location a name.');

/** Adds the place, or replaces the one with its id. */
export function withSavedPlace(places: NamedSite[], place: NamedSite): NamedSite[] {
  const others = places.filter(({ id }) => id !== place.id);
  if (others.some(({ name }) => nameKey(name) === nameKey(place.name))) {
    throw new Refusal('already-exists', 'Another of your locations has that name.');
  }
  if (others.length >= MAX_SAVED_PLACES) {
    throw new Refusal('resource-exhausted', `You can save up to ${MAX_SAVED_PLACES} locations.`);
  }
  return [...others, place].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
