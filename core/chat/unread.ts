import { isUpcoming, type Match } from '@/core/model/match';
import { SYSTEM_SENDER, type ReadMark } from '@/core/model/message';
import type { Instant } from '@/core/time/types';

type Reader = { userId: string; marks: ReadMark[]; blockedIds: string[] };

export function isUnread(match: Match, reader: Reader, now: Instant): boolean {
  const mark = reader.marks.find(({ matchId }) => matchId === match.id);
  if (!match.lastMessage) return !mark && isUpcoming(match, now);

  const { senderId, sentAt } = match.lastMessage;
  if (senderId === reader.userId || reader.blockedIds.includes(senderId)) return false;
  // A system message stops counting as unread once the meal's time has passed.
  if (senderId === SYSTEM_SENDER && now >= match.meetsAt) return false;
  return !mark || mark.readUpTo < sentAt;
}
