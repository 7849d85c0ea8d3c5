import { UNREAD_MS } from '@/core/matches/recent';
import { isUpcoming, type Match } from '@/core/model/match';
import { SYSTEM_SENDER, type ReadMark } from '@/core/model/message';
import type { Instant } from '@/core/time/types';

type Reader = { userId: string; marks: ReadMark[]; blockedIds: string[] };

export function isUnread(match: Match, reader: Reader, now: Instant): boolean {
  const mark = reader.marks.find(({ matchId }) => matchId === match.id);
  if (!match.lastMessage) return !mark && isUpcoming(match, now);

  function counts(senderId: string): boolean {
    // What Noonish says stops counting as unread once the meal's time has passed.
    if (senderId === SYSTEM_SENDER) return now < match.meetsAt;
    // A former member's messages may have been erased, and then nobody could ever read them.
    const isPartner = senderId !== reader.userId && senderId in match.cards;
    return isPartner && !reader.blockedIds.includes(senderId);
  }

  const unreadAfter = Math.max(mark?.readUpTo ?? 0, now - UNREAD_MS);
  return Object.entries(match.lastSentAt).some(
    ([senderId, sentAt]) => counts(senderId) && sentAt > unreadAfter,
  );
}
