import { sortBy, uniqBy } from 'es-toolkit';

import type { PlaceChoice } from '@/core/calls/matches';
import { placesOpenTo, type PlaceAtOffice } from '@/core/company/places';
import { distanceM } from '@/core/geo/position';
import { agreedPlace } from '@/core/matches/plan';
import type { Company } from '@/core/model/company';
import type { Match, Place } from '@/core/model/match';
import type { NearbyVenue } from '@/core/model/venue';
import { searchItems } from '@/core/text/textIndex';
import { nameKey } from '@/core/text/tidy';

import { MAX_RECENT_PLACES, SEARCH_REACH_M, wordsToFind } from './rank';

type Proposable = { id: string; name: string; choice: PlaceChoice };

export type VenueOption = Proposable & NearbyVenue & { source: 'map'; isRecent: boolean };
export type CompanyOption = Proposable & PlaceAtOffice & { source: 'company'; distanceM: number };
type TypedOption = Proposable & { source: 'typed' };

/** A row of the suggestions, or of a search. */
export type PlaceOption = VenueOption | CompanyOption | TypedOption;

/** Where the member has agreed to meet around here for this kind of meal. Takes the latest first. */
export function recentPlaces(match: Match, latestFirst: Match[]): Place[] {
  const places = latestFirst
    .filter(({ id, kind }) => id !== match.id && kind === match.kind)
    .filter(({ midpoint }) => distanceM(midpoint, match.midpoint) <= SEARCH_REACH_M)
    .flatMap((other) => agreedPlace(other) ?? [])
    // A pin without a venue is a company place, and those are listed anyway.
    .filter(({ venueId, position }) => venueId !== null || position === null);
  return uniqBy(places, ({ name }) => nameKey(name)).slice(0, MAX_RECENT_PLACES);
}

function companyOptions(match: Match, company: Company): CompanyOption[] {
  const options = placesOpenTo(match, company).map((place): CompanyOption => ({
    ...place,
    source: 'company',
    choice: { companyPlaceId: place.id },
    distanceM: distanceM(match.midpoint, place.office),
  }));
  return sortBy(options, ['distanceM']).filter((option) => option.distanceM <= SEARCH_REACH_M);
}

function typedOption({ name }: Place): TypedOption {
  return { source: 'typed', id: `typed ${name}`, name, choice: { name } };
}

type Known = { match: Match; company: Company | null; recent: Place[] };

/** The company's places and those that were typed before. The phone knows them without asking. */
export function ownOptions({ match, company, recent }: Known, query: string): PlaceOption[] {
  const options = [
    ...(company ? companyOptions(match, company) : []),
    ...recent.filter(({ venueId }) => venueId === null).map(typedOption),
  ];
  const textsOf = (option: PlaceOption) =>
    option.source === 'company' ? [option.name, option.office.name] : [option.name];
  return query === '' ? options : searchItems(options, textsOf, wordsToFind(query));
}

export function venueOption(venue: NearbyVenue, recent: Place[]): VenueOption {
  const isRecent = recent.some(({ venueId }) => venueId === venue.id);
  return { ...venue, source: 'map', choice: { venueId: venue.id }, isRecent };
}
