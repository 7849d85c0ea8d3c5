import type { Match } from '@/core/model/match';

/** Why a chat takes no more messages or games, or null while it does. */
export function whyClosed(match: Match): string | null {
  if (match.state === 'cancelled') return 'This match was cancelled, so its chat is closed.';
  return Object.keys(match.cards).length < 2 ? 'Nobody is left in this chat.' : null;
}
