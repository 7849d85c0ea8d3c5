import type { Rating } from '@/core/model/rating';
import type { Remote } from '@/core/remote';
import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { matchRatingFeed } from '@/services/repositories/ratings';

/** The member's rating of a match, or null while they have given none. */
export function useOwnRating(matchId: string): Remote<Rating | null> {
  const ratings = useLive(matchRatingFeed(useServices().firebase, useAccount().userId, matchId));
  return { ...ratings, data: ratings.data && (ratings.data[0] ?? null) };
}
