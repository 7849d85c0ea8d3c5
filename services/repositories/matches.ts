import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import type { Match } from '@/core/model/match';
import type { Firebase } from '@/services/firebase/connection';
import { documentFeed, queryFeed } from '@/services/firebase/feeds';

/** A member's matches, from the latest date back. */
export function matchesFeed({ db }: Firebase, userId: string, count: number) {
  const own = where('memberIds', 'array-contains', userId);
  const latest = query(collection(db, 'matches'), own, orderBy('date', 'desc'), limit(count));
  return queryFeed<Match>(`matches?latest=${count}`, latest);
}

export function matchFeed({ db }: Firebase, matchId: string) {
  return documentFeed<Match>(doc(db, 'matches', matchId));
}
