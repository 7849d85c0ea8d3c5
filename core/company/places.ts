import { z } from 'zod';

import type { Company, CompanyPlace, Office } from '@/core/model/company';
import { idSchema } from '@/core/model/id';
import type { Match, Place } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import { lineSchema } from '@/core/text/characters';
import { isVisible, nameKey } from '@/core/text/tidy';

const MAX_PLACES = 100;

export const companyPlaceSchema = z.object({
  id: idSchema,
  name: lineSchema(40).refine(isVisible, 'Give the place a name.'),
  officeId: idSchema,
  note: lineSchema(60),
});

export type PlaceAtOffice = CompanyPlace & { office: Office };

/** Adds the place, or replaces the one with its id. */
export function withPlace({ offices, places }: Company, place: CompanyPlace): CompanyPlace[] {
  if (!offices.some(({ id }) => id === place.officeId)) {
    throw new Refusal('not-found', 'That office is no longer listed. Choose another one.');
  }
  const others = places.filter(({ id }) => id !== place.id);
  const inOffice = others.filter(({ officeId }) => officeId === place.officeId);
  if (inOffice.some(({ name }) => nameKey(name) === nameKey(place.name))) {
    throw new Refusal('already-exists', 'Another place in this office has that name.');
  }
  if (others.length >= MAX_PLACES) {
    throw new Refusal('resource-exhausted', `A company can have up to ${MAX_PLACES} places.`);
  }
  return [...others, place].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** A guest from another company can't get in, and is not to learn where the offices are. */
export function placesOpenTo({ cards }: Match, company: Company): PlaceAtOffice[] {
  if (Object.values(cards).some(({ companyId }) => companyId !== company.id)) return [];
  return company.places.flatMap((place) => {
    const office = company.offices.find(({ id }) => id === place.officeId);
    return office ? { ...place, office } : [];
  });
}

/** The note is part of the name, so that the chat, emails and calendars all say where to meet. */
export function proposalOf({ name, note, office }: PlaceAtOffice): Place {
  const where = `${name}, ${office.name}`;
  const position = { lat: office.lat, lng: office.lng };
  return { venueId: null, name: note ? `${where} (${note})` : where, position };
}
