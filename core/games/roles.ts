import { z } from 'zod';

import type { Match } from '@/core/model/match';
import type { Kind } from '@/core/model/slot';
import { lineSchema } from '@/core/text/characters';
import { isVisible } from '@/core/text/tidy';

const MIN_ROLES = 2;
export const MAX_ROLES = 4;

const HOW_MANY = `A ladder takes ${MIN_ROLES} to ${MAX_ROLES} roles.`;

export const roleSchema = lineSchema(24).refine(isVisible, 'Enter a role.');

export const rolesSchema = z.array(roleSchema).min(MIN_ROLES, HOW_MANY).max(MAX_ROLES, HOW_MANY);

type RoleSet = { name: string; roles: string[] };

const SMALL_JOBS: Record<Kind, string[]> = {
  lunch: ['Books the table', 'Finds the way', 'Checks the time', 'Gets the water'],
  coffee: ['Gets the order', 'Finds the seats', 'Picks the pastry', 'Checks the time'],
};

/** Ready suggestions, with a role for each player. */
export function roleSetsFor(
  { kind, venueName }: Pick<Match, 'kind' | 'venueName'>,
  playerCount: number,
): [RoleSet, ...RoleSet[]] {
  const set = (name: string, roles: string[]) => ({ name, roles: roles.slice(0, playerCount) });
  const placeJob = kind === 'lunch' && !venueName ? ['Picks the place'] : [];
  return [
    set('Small jobs', [...placeJob, ...SMALL_JOBS[kind]]),
    set('Who pays', ['Pays', 'Doesn’t pay', 'Doesn’t pay', 'Doesn’t pay']),
    set('Conversation', [
      'Brings a fun fact',
      'Asks the first question',
      'Shares a local tip',
      'Tells a joke',
    ]),
  ];
}
