import { randomUUID } from 'node:crypto';

import { server } from '@/__tests__/support/server';
import { HOUR } from '@/core/time/durations';

/** A match whose rating has just opened, and that no sweep has marked as done. */
export function addMeal(members, fields = {}) {
  return server.addMatch(members, {}, { meetsAt: server.clock.now - HOUR, ...fields });
}

export function rate(member, match, fields = {}) {
  const rating = { stars: 4, meetAgain: false, note: '', aboutId: null, clientId: randomUUID() };
  return server.call(member, 'rateMatch', { ...rating, matchId: match.id, ...fields });
}

/** The two meet this many times, and each time the first gives one star. */
export async function rateLow(rater, subject, times) {
  for (let meal = 0; meal < times; meal++) {
    await rate(rater, await addMeal([rater, subject]), { stars: 1, note: 'Was rude' });
  }
}
