import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import type { MissedMeal, Rating } from '@/core/model/rating';
import type { Firebase } from '@/services/firebase/connection';
import { queryFeed } from '@/services/firebase/feeds';

function ratingsBy({ db }: Firebase, userId: string) {
  return query(collection(db, 'ratings'), where('raterId', '==', userId));
}

export function latestRatingsFeed(firebase: Firebase, userId: string, count: number) {
  const latest = query(ratingsBy(firebase, userId), orderBy('createdAt', 'desc'), limit(count));
  return queryFeed<Rating>(`ratings?latest=${count}`, latest);
}

/** Holds one rating or none. It is a query, because only the server can work out a rating's id. */
export function matchRatingFeed(firebase: Firebase, userId: string, matchId: string) {
  const ofMatch = query(ratingsBy(firebase, userId), where('matchId', '==', matchId));
  return queryFeed<Rating>(`ratings?match=${matchId}`, ofMatch);
}

export function missedMealsFeed({ db }: Firebase, userId: string, count: number) {
  const own = query(collection(db, 'missedMeals'), where('reporterId', '==', userId));
  return queryFeed<MissedMeal>(
    `missedMeals?latest=${count}`,
    query(own, orderBy('createdAt', 'desc'), limit(count)),
  );
}
