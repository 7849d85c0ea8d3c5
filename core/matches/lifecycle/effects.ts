import type { Match } from '@/core/model/match';
import type { Message, MessageContent } from '@/core/model/message';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';

/** Without an `id`, the server gives it a random one. */
export type NewMessage = MessageContent & Pick<Message, 'matchId' | 'senderId'> & { id?: string };

/** One write that a change of a match brings. The server applies a change's effects together. */
export type Effect =
  | { type: 'createMatch'; match: Match }
  | { type: 'updateMatch'; matchId: string; fields: Partial<Match> }
  | { type: 'updateSlot'; slot: Slot }
  | { type: 'updateUser'; userId: string; fields: Partial<User> }
  | { type: 'postMessage'; message: NewMessage };

export function createMatch(match: Match): Effect {
  return { type: 'createMatch', match };
}

export function updateMatch(matchId: string, fields: Partial<Match>): Effect {
  return { type: 'updateMatch', matchId, fields };
}

export function updateSlot(slot: Slot): Effect {
  return { type: 'updateSlot', slot };
}

export function updateUser(userId: string, fields: Partial<User>): Effect {
  return { type: 'updateUser', userId, fields };
}

export function postMessage(message: NewMessage): Effect {
  return { type: 'postMessage', message };
}
