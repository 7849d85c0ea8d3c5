import type { Feature } from '@/functions/src/platform/feature';

import { answerBalanceRound } from './answerBalanceRound';
import { checkBalanceRound, closeOverdueRounds } from './closeOnTime';
import { startBalanceRound } from './startBalanceRound';
import { startLadder } from './startLadder';

export const games = {
  calls: { startLadder, startBalanceRound, answerBalanceRound, checkBalanceRound },
  jobs: [closeOverdueRounds],
} satisfies Feature;
