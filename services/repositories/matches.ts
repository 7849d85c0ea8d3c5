import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';

import type { Match } from '@/core/model/match';
import { upgradeMatch } from '@/core/model/upgrade';
import type { Firebase } from '@/services/firebase/connection';
import { documentFeed } from '@/services/firebase/feeds';

import { pagesOf } from './pages';

/** More than a lunch and two coffees on every weekday that can be booked. */
const MATCHES_A_PAGE = 50;

/** A member's matches, from the latest date back. */
export function matchPages({ db }: Firebase, userId: string) {
  return pagesOf<Match>({
    key: 'matches',
    newestFirst: query(
      collection(db, 'matches'),
      where('memberIds', 'array-contains', userId),
      orderBy('date', 'desc'),
      orderBy(documentId(), 'desc'),
    ),
    pageSize: MATCHES_A_PAGE,
    read: (docs) => docs.map((stored) => stored.data() as Match),
    upgrade: upgradeMatch,
    cursorOf: ({ date, id }) => [date, id],
  });
}

export function matchFeed({ db }: Pick<Firebase, 'db'>, matchId: string) {
  return documentFeed<Match>(doc(db, 'matches', matchId), upgradeMatch);
}
