import { collection, doc, orderBy, query, setDoc, where } from 'firebase/firestore';

import { UNREAD_MS } from '@/core/matches/recent';
import { readMarkId, type ReadMark } from '@/core/model/message';
import type { Instant } from '@/core/time/types';
import type { Firebase } from '@/services/firebase/connection';
import { queryFeed } from '@/services/firebase/feeds';

export function readMarksFeed({ db }: Firebase, userId: string, now: Instant) {
  const own = where('userId', '==', userId);
  const recent = [where('readUpTo', '>', now - UNREAD_MS), orderBy('readUpTo', 'desc')];
  return queryFeed<ReadMark>('readMarks', query(collection(db, 'readMarks'), own, ...recent));
}

export function saveReadMark({ db }: Firebase, mark: ReadMark): Promise<void> {
  return setDoc(doc(db, 'readMarks', readMarkId(mark.userId, mark.matchId)), mark);
}
