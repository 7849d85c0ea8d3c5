import { orderBy, partition } from 'es-toolkit';

import { stateAt, type Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

export type MatchListRow =
  { type: 'heading'; id: string; title: string } | { type: 'match'; id: string; match: Match };

function section(title: string, matches: Match[]): MatchListRow[] {
  const rows = matches.map((match) => ({ type: 'match', id: match.id, match }) as const);
  return rows.length === 0 ? [] : [{ type: 'heading', id: title, title }, ...rows];
}

/** Meals to come, the soonest first. Then those that are over or cancelled, the latest first. */
export function matchListRows(matches: Match[], now: Instant): MatchListRow[] {
  const [past, upcoming] = partition(matches, (match) =>
    ['done', 'cancelled'].includes(stateAt(match, now)),
  );
  return [
    ...section('Upcoming', orderBy(upcoming, ['meetsAt'], ['asc'])),
    ...section('Past', orderBy(past, ['meetsAt'], ['desc'])),
  ];
}
