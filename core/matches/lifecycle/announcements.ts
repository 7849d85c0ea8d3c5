import { SYSTEM_SENDER, type Message } from '@/core/model/message';
import type { MatchPayload } from '@/core/notices/rules';

/** A notice for every member of a match, apart from the one who caused it. */
export type Announcement = { payload: MatchPayload; senderId?: string };

function payloadOf(message: Message<unknown>): MatchPayload {
  const { id: messageId, matchId } = message;
  const event =
    message.type === 'system' || message.type === 'time' ? message.payload.event : undefined;
  const id = `${matchId}_message_${messageId}`;

  switch (event) {
    case 'matched':
    case 'cancelled':
      return { id: `${matchId}_${event}`, type: event, matchId };
    // A plan can be confirmed more than once, so each confirmation has an id of its own.
    case 'confirmed':
      return { id, type: event, matchId };
    case 'kept':
    case undefined:
      return { id, type: 'message', matchId, messageId };
  }
}

/** Booking, agreeing and leaving each post a message, and the message decides who is told what. */
export function announcementOf(message: Message<unknown>): Announcement {
  const senderId = message.senderId === SYSTEM_SENDER ? undefined : message.senderId;
  return { payload: payloadOf(message), senderId };
}
