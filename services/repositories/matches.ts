import { formatISO } from 'date-fns';
import {
  collection,
  doc,
  documentId,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import { RATING_PROMPT_MS, UNREAD_MS } from '@/core/matches/recent';
import { isKnownMatch } from '@/core/model/known';
import type { Match } from '@/core/model/match';
import { upgradeMatch } from '@/core/model/upgrade';
import type { Instant } from '@/core/time/types';
import type { Firebase } from '@/services/firebase/connection';
import { isDenied } from '@/services/firebase/errors';
import { documentFeed, queryFeed, type Feed } from '@/services/firebase/feeds';

import { pagesOf } from './pages';

/** More than a lunch and three coffees on every recent and coming weekday. */
const MAX_RECENT_MATCHES = 100;
const OLDER_MATCHES_A_PAGE = 20;

function firstRecentDate(now: Instant) {
  return formatISO(now - RATING_PROMPT_MS, { representation: 'date' });
}

function matchesOf(db: Firestore, userId: string, ...constraints: QueryConstraint[]) {
  const own = where('memberIds', 'array-contains', userId);
  return query(collection(db, 'matches'), own, ...constraints);
}

/** A member's matches, from the latest date back. The recent ones include every upcoming one. */
export function matchPages({ db }: Firebase, userId: string, now: Instant) {
  const pages = (key: string, side: '>=' | '<', pageSize: number) =>
    pagesOf<Match>({
      key,
      newestFirst: matchesOf(
        db,
        userId,
        where('date', side, firstRecentDate(now)),
        orderBy('date', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
      pageSize,
      read: (docs) => docs.map((stored) => stored.data() as Match).filter(isKnownMatch),
      upgrade: upgradeMatch,
      cursorOf: ({ date, id }) => [date, id],
    });

  return {
    recent: pages('matches', '>=', MAX_RECENT_MATCHES).latest,
    older: pages('olderMatches', '<', OLDER_MATCHES_A_PAGE),
  };
}

/** The older matches whose chat has gone on, and so can be unread. */
export function olderChatsFeed({ db }: Firebase, userId: string, now: Instant) {
  const stillChatting = matchesOf(
    db,
    userId,
    where('lastMessage.sentAt', '>', now - UNREAD_MS),
    where('date', '<', firstRecentDate(now)),
    orderBy('lastMessage.sentAt'),
    orderBy('date'),
  );
  return queryFeed<Match>('olderChats', stillChatting, {
    isKnown: isKnownMatch,
    upgrade: upgradeMatch,
  });
}

export function matchFeed({ db }: Pick<Firebase, 'db'>, matchId: string): Feed<Match | null> {
  const upgrade = (match: Match) => (isKnownMatch(match) ? upgradeMatch(match) : null);
  const feed = documentFeed(doc(db, 'matches', matchId), upgrade);
  return {
    ...feed,
    // A link can name somebody else's match or none at all, and the rules refuse both.
    watch: (onData, onError) =>
      feed.watch(onData, (error) =>
        isDenied(error) ? onData({ data: null, isCurrent: true }) : onError(error),
      ),
  };
}
