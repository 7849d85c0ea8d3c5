import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { placeNameSchema } from '@/core/matches/plan';
import type { Match } from '@/core/model/match';
import { ownOptions, recentPlaces, venueOption } from '@/core/venues/options';
import { useCompany } from '@/domains/company/useCompany';
import { useAnswer } from '@/domains/feedback/useCall';
import { useMatches } from '@/domains/matches/useMatches';

const TYPING_PAUSE_MS = 300;

/** The company's and the member's own places are there at once, and venues follow from the server. */
function usePlaces(match: Match, query: string) {
  const company = useCompany().data ?? null;
  const recent = recentPlaces(match, useMatches().data ?? []);
  const { data: venues = [], ...request } = useAnswer('searchVenues', {
    matchId: match.id,
    query,
    time: match.timeProposal.choice,
    recentIds: recent.flatMap(({ venueId }) => venueId ?? []),
  });
  const places = [
    ...ownOptions({ match, company, recent }, query),
    ...venues.map((venue) => venueOption(venue, recent)),
  ];
  return { places, ...request };
}

export function useSuggestedPlaces(match: Match) {
  return usePlaces(match, '');
}

export function usePlaceSearch(match: Match) {
  const [text, setText] = useState('');
  const parsed = text.trim() === '' ? undefined : placeNameSchema.safeParse(text);
  const typedName = parsed?.data ?? '';
  const [query] = useDebounce(typedName, TYPING_PAUSE_MS);
  const { isAsking, ...found } = usePlaces(match, query);

  return {
    ...found,
    text,
    setText,
    /** The text, tidied, or empty while it can't be the name of a place. */
    typedName,
    error: parsed?.error?.issues[0]?.message,
    isSearching: isAsking || query !== typedName,
  };
}
