import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { placeNameSchema } from '@/core/matches/plan';
import { useAnswer } from '@/domains/feedback/useCall';

const TYPING_PAUSE_MS = 300;

export function useSuggestedVenues(matchId: string) {
  return useAnswer('searchVenues', { matchId, query: '' });
}

export function useVenueSearch(matchId: string) {
  const [text, setText] = useState('');
  const parsed = text.trim() === '' ? undefined : placeNameSchema.safeParse(text);
  const typedName = parsed?.data ?? '';
  const [query] = useDebounce(typedName, TYPING_PAUSE_MS);
  const venues = useAnswer('searchVenues', { matchId, query });

  return {
    text,
    setText,
    /** The text, tidied, or empty while it can't be the name of a place. */
    typedName,
    error: parsed?.error?.issues[0]?.message,
    venues,
    isSearching: venues.isAsking || query !== typedName,
  };
}
