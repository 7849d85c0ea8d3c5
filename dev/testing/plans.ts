import { afterProposingPlace, afterProposingTime } from '@/core/matches/proposals';
import type { Match, Place } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';

import { aMatch, aUser, HELSINKI } from './fixtures';

export const NOKKA: Place = { venueId: 'nokka', name: 'Nokka', position: HELSINKI };
export const KITCHEN: Place = { venueId: null, name: 'The office kitchen', position: null };

/** A proposed match of people whose ids are their names in lower case. */
export function aMatchOf(names: string[], slotFields?: Partial<Slot>): Match {
  const members = names.map((displayName) => aUser({ id: displayName.toLowerCase(), displayName }));
  return aMatch(members, slotFields).match;
}

/** The match once everyone has accepted its proposed time and this place. */
export function confirmedAt(place: Place, proposed: Match): Match {
  return proposed.memberIds.reduce((match, userId) => {
    const action = { userId, proposalId: 'agreed-place', now: match.createdAt };
    const withTime = afterProposingTime(match, match.timeProposal.choice, action);
    return afterProposingPlace(withTime, place, action);
  }, proposed);
}
