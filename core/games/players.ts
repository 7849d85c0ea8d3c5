import type { Ladder } from '@/core/model/games';
import { personIn, type Match } from '@/core/model/match';
import type { Person } from '@/core/model/user';

/** The members of a match, without the former ones. */
export function playersOf(match: Match): string[] {
  return match.memberIds.filter((userId) => userId in match.cards);
}

/** Why no game can start in this chat, or null when one can. */
export function whyNoGames(match: Match): string | null {
  if (match.state === 'cancelled') return 'This match was cancelled.';
  if (playersOf(match).length < 2) return 'Nobody is left in this chat to play with.';
  return null;
}

/** Who starts on each of a ladder's lanes, from the left. */
export function playersOn({ assignments }: Ladder, match: Match): Person[] {
  return assignments.map(({ userId }) => personIn(match, userId));
}
