import { collection, query, where } from 'firebase/firestore';

import type { CalendarEntry } from '@/core/model/calendarEntry';
import type { Firebase } from '@/services/firebase/connection';
import { queryFeed } from '@/services/firebase/feeds';

/** Holds one entry or none. It is a query, because the rules refuse to get a missing document. */
export function calendarEntryFeed({ db }: Firebase, userId: string, matchId: string) {
  const own = query(collection(db, 'calendarEntries'), where('userId', '==', userId));
  return queryFeed<CalendarEntry>(
    `calendarEntries?match=${matchId}`,
    query(own, where('matchId', '==', matchId)),
  );
}
