import { invariant, lowerFirst, minBy } from 'es-toolkit';

import { firstNamesOf } from '@/core/chat/wording';
import type { Ladder } from '@/core/model/games';
import { personIn, type Match } from '@/core/model/match';
import type { Person } from '@/core/model/user';

/** The members of a match, without the former ones. */
export function playersOf(match: Match): string[] {
  return match.memberIds.filter((userId) => userId in match.cards);
}

/** Who starts on each of a ladder's lanes, from the left. */
export function playersOn({ assignments }: Ladder, match: Match): Person[] {
  return assignments.map(({ userId }) => personIn(match, userId));
}

// As "Pays" and "Doesn’t pay" do. A role such as "Driver" can't follow a name as a sentence.
const STARTS_WITH_VERB = /^([A-Za-z][a-z]*[^s\W]s|[Dd]oesn[’']t)\b/;

/** Who got the first of the roles that went to anybody, as "Omar pays". */
export function describeOutcome({ assignments, roles }: Ladder, match: Match): string {
  const first = minBy(assignments, ({ role }) => roles.indexOf(role));
  invariant(first, 'A ladder has players.');
  const name = firstNamesOf(match, [first.userId]);
  return STARTS_WITH_VERB.test(first.role)
    ? `${name} ${lowerFirst(first.role)}`
    : `${name}: ${first.role}`;
}
