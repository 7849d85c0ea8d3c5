import { z } from 'zod';

import type { ClockTime, Instant } from '@/core/time/types';

import type { BalancePayload, LadderPayload } from './games';
import type { Arrival, Place } from './match';

/** The `senderId` of what Noonish itself says in a chat. */
export const SYSTEM_SENDER = 'system';

export const MAX_MESSAGE_LENGTH = 2000;

/** `body` reads well on its own, as a preview. What the server writes holds ids, never names. */
export type MessageContent = { body: string } &
  /** A text has a payload only if it came from the button for an arrival. */
  (
    | { type: 'text'; payload: { event: Arrival } | null }
    /** The proposal that a chat opens with has the event `matched`. */
    | { type: 'time'; payload: { time: ClockTime; event?: 'matched' } }
    | { type: 'place'; payload: { place: Place } }
    | { type: 'ladder'; payload: LadderPayload }
    | { type: 'balance'; payload: BalancePayload }
    | { type: 'system'; payload: { event: 'confirmed' | 'kept' | 'cancelled' } }
  );

export type Message<Time = Instant> = MessageContent & {
  id: string;
  /** Equal to `id`: the sender picks it, so that a resend cannot make a second message. */
  clientId: string;
  matchId: string;
  senderId: string;
  /** Stored as a Firestore timestamp, which lets the rules hold it to the server's clock. */
  sentAt: Time;
};

export type MessageOf<Type extends Message['type']> = Extract<Message, { type: Type }>;

/** The rules require this prefix of a text, and no call accepts an id that has it. */
export function textMessageId(uuid: string): string {
  return `text-${uuid}`;
}

/** The two are stored at the same moment, so their ids give their order in the chat. */
export const CANCELLATION_IDS = { line: 'cancellation_1', note: 'cancellation_2' };

export type NewText = Pick<Message, 'id' | 'matchId' | 'senderId' | 'body'>;

/** A member's own message as the phone keeps it, until it comes back with the chat. */
export const outboxEntrySchema = z.object({
  id: z.string(),
  matchId: z.string(),
  senderId: z.string(),
  body: z.string(),
  writtenAt: z.number(),
  status: z.enum(['sending', 'sent', 'failed']),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type SendStatus = OutboxEntry['status'];

/** Exists once the member has opened the chat. `readUpTo` is a `sentAt`, never the phone's time. */
export type ReadMark = { userId: string; matchId: string; readUpTo: Instant };

export function readMarkId(userId: string, matchId: string): string {
  return `${userId}_${matchId}`;
}
