import type { Instant } from '@/core/time/types';

export type Ladder = {
  /** Which run of its chat this is, from 1, so that nobody can quietly try again. */
  number: number;
  /** The foot of each lane, from the left. */
  roles: string[];
  /** From the top down. A rung joins the lane with its number to the next one. */
  rungs: number[];
  /** In the order of the lanes that the members start on. Any lanes past them are free. */
  assignments: { userId: string; role: string }[];
};

export type LadderResult = Ladder & {
  id: string;
  matchId: string;
  /** Missing in format 1. */
  startedBy?: string;
  seed: number;
  createdAt: Instant;
};

export type LadderPayload = Ladder & { resultId: string };

export const SIDES = ['A', 'B'] as const;

export type Side = (typeof SIDES)[number];

export type BalanceOptions = { optionA: string; optionB: string };

export type BalanceQuestion = BalanceOptions & { id: string; active: boolean };

export type BalanceAnswer = { userId: string; choice: Side };

export type BalanceRound = BalanceOptions & {
  id: string;
  matchId: string;
  questionId: string;
  startedBy: string;
  state: 'open' | 'closed';
  playerIds: string[];
  answeredIds: string[];
  /** Empty while the round is open. Until then each answer is in a document only its owner reads. */
  answers: BalanceAnswer[];
  closesAt: Instant;
};

/** A round posts twice: its question, with null for `answers`, and then its split. */
export type BalancePayload = BalanceOptions & {
  roundId: string;
  /** Missing in format 1, where both messages have the starter as their sender. */
  startedBy?: string;
  answers: BalanceAnswer[] | null;
};
