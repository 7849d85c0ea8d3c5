import type { BalanceAnswer, BalanceOptions, BalanceRound, Side } from '@/core/model/games';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export const ROUND_LENGTH_MS = 2 * MINUTE;

/** How long a round still takes answers. One can run out before anything has closed it. */
export function timeLeftIn(round: BalanceRound, now: Instant): number {
  return round.state === 'open' ? Math.max(0, round.closesAt - now) : 0;
}

export function describeQuestion({ optionA, optionB }: BalanceOptions): string {
  return `${optionA} vs ${optionB}`;
}

export function optionOn(side: Side, { optionA, optionB }: BalanceOptions): string {
  return side === 'A' ? optionA : optionB;
}

export function idsOn(side: Side, answers: BalanceAnswer[]): string[] {
  return answers.filter(({ choice }) => choice === side).map(({ userId }) => userId);
}

export function describeSplit(answers: BalanceAnswer[]): string {
  const onA = idsOn('A', answers).length;
  const onB = idsOn('B', answers).length;
  if (answers.length === 0) return 'Nobody picked';
  if (answers.length === 1) return 'Just one pick';
  if (onA === 0 || onB === 0) return 'You all agree';
  return onA === onB ? 'Half and half' : 'Only one disagrees';
}

export function describeProgress({ answeredIds, playerIds }: BalanceRound): string {
  return `${answeredIds.length} of ${playerIds.length} answered`;
}
