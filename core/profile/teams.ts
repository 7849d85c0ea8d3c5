import { searchKey } from '@/core/text/tidy';

const MAX_SUGGESTIONS = 6;

/** The company's teams that hold what is typed so far, and none once one is typed in full. */
export function suggestTeams(teams: string[], typed: string): string[] {
  if (teams.includes(typed)) return [];
  return teams
    .filter((team) => searchKey(team).includes(searchKey(typed)))
    .slice(0, MAX_SUGGESTIONS);
}
