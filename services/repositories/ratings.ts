import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { RATING_PROMPT_MS } from '@/core/matches/recent';
import type { MissedMeal, Rating } from '@/core/model/rating';
import type { Instant } from '@/core/time/types';
import type { Firebase } from '@/services/firebase/connection';
import { queryFeed } from '@/services/firebase/feeds';

// More than anybody gives in the week that Home asks about a meal.
const MAX_ANSWERS = 30;

function ratingsBy({ db }: Firebase, userId: string) {
  return query(collection(db, 'ratings'), where('raterId', '==', userId));
}

function ofPromptPeriod(now: Instant) {
  return [
    where('createdAt', '>', now - RATING_PROMPT_MS),
    orderBy('createdAt', 'desc'),
    limit(MAX_ANSWERS),
  ];
}

export function latestRatingsFeed(firebase: Firebase, userId: string, now: Instant) {
  const latest = query(ratingsBy(firebase, userId), ...ofPromptPeriod(now));
  return queryFeed<Rating>(`ratings?latest=${MAX_ANSWERS}`, latest);
}

/** Holds one rating or none. It is a query, because only the server can work out a rating's id. */
export function matchRatingFeed(firebase: Firebase, userId: string, matchId: string) {
  const ofMatch = query(ratingsBy(firebase, userId), where('matchId', '==', matchId));
  return queryFeed<Rating>(`ratings?match=${matchId}`, ofMatch);
}

export function missedMealsFeed({ db }: Firebase, userId: string, now: Instant) {
  const own = query(collection(db, 'missedMeals'), where('reporterId', '==', userId));
  return queryFeed<MissedMeal>('missedMeals', query(own, ...ofPromptPeriod(now)));
}
