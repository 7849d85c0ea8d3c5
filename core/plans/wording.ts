import { upperFirst } from 'es-toolkit';

import { partnersOf, type Match } from '@/core/model/match';
import { listWords } from '@/core/text/listWords';

/** As "Lunch with Kim and Lee". */
export function describeMeal(match: Match, userId: string): string {
  const names = partnersOf(match, userId).map(({ displayName }) => displayName);
  return `${upperFirst(match.kind)} with ${listWords(names)}`;
}
