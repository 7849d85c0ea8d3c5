import type { Firestore } from 'firebase-admin/firestore';

import type { PlaceChoice } from '@/core/calls/matches';
import { placesOpenTo, proposalOf } from '@/core/company/places';
import type { Place } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { companiesIn, venuesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

import { readOwnMatch } from './readOwnMatch';

const NOT_LISTED = 'That place is no longer listed. Type its name instead.';

async function readVenue(db: Firestore, venueId: string): Promise<Place> {
  const venue = (await venuesIn(db).doc(venueId).get()).data();
  if (!venue) throw new Refusal('not-found', NOT_LISTED);
  return { venueId, name: venue.name, position: { lat: venue.lat, lng: venue.lng } };
}

/** The place as the server knows it, so that a phone can't put a false name on a pin. */
export async function readPlace(
  db: Firestore,
  member: User,
  { matchId, place: choice }: { matchId: string; place: PlaceChoice },
): Promise<Place> {
  if ('name' in choice) return { venueId: null, name: choice.name, position: null };
  if ('venueId' in choice) return readVenue(db, choice.venueId);

  const [match, company] = await Promise.all([
    readOwnMatch(db, db, { matchId, userId: member.id }),
    companiesIn(db).doc(member.companyId).get(),
  ]);
  const place = placesOpenTo(match, required(company)).find(
    ({ id }) => id === choice.companyPlaceId,
  );
  if (!place) throw new Refusal('not-found', NOT_LISTED);
  return proposalOf(place);
}
