import { formatISO } from 'date-fns';

import type { Message, MessageOf, OutboxEntry, SendStatus } from '@/core/model/message';
import { MINUTE } from '@/core/time/durations';
import type { CalendarDate, Instant } from '@/core/time/types';

type Bubble = { senderId: string; body: string; startsGroup: boolean; endsGroup: boolean };

/** Everything that a chat's thread shows, one row each. */
export type ChatRow = { id: string; at: Instant } & (
  | { type: 'day'; date: CalendarDate }
  | ({ type: 'incoming' } & Bubble)
  | ({ type: 'outgoing'; status: SendStatus } & Bubble)
  | { type: 'proposal'; message: MessageOf<'time' | 'place'> }
  | { type: 'game'; message: MessageOf<'ladder' | 'balance'> }
  | { type: 'system'; message: MessageOf<'system'> }
  /** A message of a type that only a newer version knows. */
  | { type: 'unknown' }
);

export type RowOf<Type extends ChatRow['type']> = Extract<ChatRow, { type: Type }>;

type Thread = {
  userId: string;
  /** Newest first. */
  messages: Message[];
  outbox: OutboxEntry[];
  blockedIds: string[];
};

/** A longer silence starts a new group of bubbles. */
const GROUP_GAP_MS = 5 * MINUTE;

const ALONE = { startsGroup: true, endsGroup: true };

function messageRow(message: Message, userId: string): ChatRow {
  const { id, sentAt: at, senderId, body } = message;
  switch (message.type) {
    case 'text':
      return senderId === userId
        ? { type: 'outgoing', id, at, senderId, body, status: 'sent', ...ALONE }
        : { type: 'incoming', id, at, senderId, body, ...ALONE };
    case 'time':
    case 'place':
      return { type: 'proposal', id, at, message };
    case 'ladder':
    case 'balance':
      return { type: 'game', id, at, message };
    case 'system':
      return { type: 'system', id, at, message };
    default:
      return { type: 'unknown', id, at };
  }
}

function outboxRow({ id, writtenAt, senderId, body, status }: OutboxEntry): ChatRow {
  return { type: 'outgoing', id, at: writtenAt, senderId, body, status, ...ALONE };
}

function withDays(rows: ChatRow[]): ChatRow[] {
  let lastDate = '';
  return rows.flatMap((row): ChatRow[] => {
    const date = formatISO(row.at, { representation: 'date' });
    // An unsent message from yesterday comes last, and must not add yesterday's separator again.
    if (date <= lastDate) return [row];
    lastDate = date;
    return [{ type: 'day', id: `day/${date}`, at: row.at, date }, row];
  });
}

function isBubble(row: ChatRow | undefined) {
  return row?.type === 'incoming' || row?.type === 'outgoing';
}

function areGrouped(above: ChatRow | undefined, below: ChatRow | undefined): boolean {
  if (!isBubble(above) || !isBubble(below) || below.at - above.at > GROUP_GAP_MS) return false;
  if (above.type === 'outgoing' && below.type === 'outgoing') {
    // A group shows one status, and each failed message needs its own Retry.
    return above.status === below.status && above.status !== 'failed';
  }
  return above.senderId === below.senderId;
}

function withGroups(rows: ChatRow[]): ChatRow[] {
  return rows.map((row, index) => {
    if (!isBubble(row)) return row;
    const startsGroup = !areGrouped(rows[index - 1], row);
    return { ...row, startsGroup, endsGroup: !areGrouped(row, rows[index + 1]) };
  });
}

function isShown({ type, senderId, payload }: Message, blockedIds: string[]): boolean {
  if (type === 'system') return true;
  // The pinned plan shows the time that a match opens with.
  if (type === 'time' && payload.event === 'matched') return false;
  const authorId = (type === 'balance' && payload.startedBy) || senderId;
  return !blockedIds.includes(authorId);
}

/** The thread from top to bottom: what the server has, then what only this phone has. */
export function chatRows({ userId, messages, outbox, blockedIds }: Thread): ChatRow[] {
  const arrivedIds = new Set(messages.map(({ id }) => id));
  const arrived = messages
    .filter((message) => isShown(message, blockedIds))
    .map((message) => messageRow(message, userId))
    .reverse();
  const waiting = outbox.filter(({ id }) => !arrivedIds.has(id)).map(outboxRow);
  return withGroups(withDays([...arrived, ...waiting]));
}

/** The id of the thread's last row, if that is the member's own message or card. */
export function ownLastId(rows: ChatRow[], userId: string): string | undefined {
  const last = rows.at(-1);
  if (!last || last.type === 'day' || last.type === 'unknown') return undefined;
  const { senderId } = isBubble(last) ? last : last.message;
  return senderId === userId ? last.id : undefined;
}
