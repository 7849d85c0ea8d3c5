import type { BalanceOptions, BalanceRound } from '@/core/model/games';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export const ROUND_LENGTH = 2 * MINUTE;

/** How long a round still takes answers. One can run out before anything has closed it. */
export function timeLeftIn(round: BalanceRound, now: Instant): number {
  return round.state === 'open' ? Math.max(0, round.closesAt - now) : 0;
}

export function describeQuestion({ optionA, optionB }: BalanceOptions): string {
  return `${optionA} vs ${optionB}`;
}
