export type LadderPayload = { resultId: string };

export type BalancePayload = { roundId: string };
