import { collection, doc, limit, orderBy, query, setDoc, where } from 'firebase/firestore';

import { readMarkId, type ReadMark } from '@/core/model/message';
import type { Firebase } from '@/services/firebase/connection';
import { queryFeed } from '@/services/firebase/feeds';

/** Twice the latest page of matches, which are the ones that can show as unread. */
const RECENT_MARKS = 100;

export function readMarksFeed({ db }: Firebase, userId: string) {
  const own = query(collection(db, 'readMarks'), where('userId', '==', userId));
  return queryFeed<ReadMark>(
    'readMarks',
    query(own, orderBy('readUpTo', 'desc'), limit(RECENT_MARKS)),
  );
}

export function saveReadMark({ db }: Firebase, mark: ReadMark): Promise<void> {
  return setDoc(doc(db, 'readMarks', readMarkId(mark.userId, mark.matchId)), mark);
}
