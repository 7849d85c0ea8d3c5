import { groupBy, maxBy, minBy, sumBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { searchKey } from '@/core/text/tidy';

import { teamKey } from './teamKey';

export type Team = { name: string; memberCount: number };

/** An admin has replaced the names with this `teamKey` by another name. */
export type Merge = { key: string; name: string };

const MAX_SUGGESTIONS = 6;
const MAX_MERGES = 1000;

/** Makes one team of all its spellings, named by the commonest. */
export function joinSpellings(spellings: Team[]): Team[] {
  return Object.values(groupBy(spellings, ({ name }) => teamKey(name)))
    .map((ofTeam) => ({
      name: maxBy(ofTeam, ({ memberCount }) => memberCount)?.name ?? '',
      memberCount: sumBy(ofTeam, ({ memberCount }) => memberCount),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

export function holdsTyped(team: string, typed: string): boolean {
  return searchKey(team).includes(searchKey(typed));
}

/** The company's teams that hold what is typed so far, and none once one is typed in full. */
export function suggestTeams(teams: string[], typed: string): string[] {
  if (teams.includes(typed)) return [];
  return teams.filter((team) => holdsTyped(team, typed)).slice(0, MAX_SUGGESTIONS);
}

/** "UI" is no typing mistake for "UX", and neither is "Sales 2" for "Sales 1". */
function isNearMiss(typedKey: string, key: string): boolean {
  const mistakes = typedKey.length < 5 ? 0 : 2;
  const digitsOf = (text: string) => text.replace(/\D/g, '');
  return digitsOf(typedKey) === digitsOf(key) && distance(typedKey, key) <= mistakes;
}

/** The team that a typed name most likely means, if it is spelled or typed a little differently. */
export function nearestTeam(teams: string[], typed: string): string | undefined {
  if (teams.includes(typed.trim())) return undefined;
  const typedKey = teamKey(typed);
  const near = teams.filter((team) => isNearMiss(typedKey, teamKey(team)));
  return minBy(near, (team) => distance(typedKey, teamKey(team)));
}

export function mergedNameOf(merges: Merge[], team: string): string | undefined {
  const wanted = teamKey(team);
  return merges.find(({ key }) => key === wanted)?.name;
}

/** Every earlier name of the two teams leads straight to the new one, so no chain or loop forms. */
export function withMerge(merges: Merge[], from: string, to: string): Merge[] {
  const keys = [teamKey(from), teamKey(to)];
  const earlier = merges
    .filter(({ key }) => !keys.includes(key))
    .map(({ key, name }) => ({ key, name: keys.includes(teamKey(name)) ? to : name }));
  if (teamKey(from) === teamKey(to)) return earlier;
  return [...earlier, { key: teamKey(from), name: to }].slice(-MAX_MERGES);
}
