import { z } from 'zod';

import { hasLapsed, type User } from '@/core/model/user';
import { wordsOf } from '@/core/text/wordSearch';

export const MAX_QUERY_LENGTH = 100;

/** The lapsed members are among the active ones too. */
export const listedStatusSchema = z.enum(['active', 'lapsed', 'removed']);
export type ListedStatus = z.infer<typeof listedStatusSchema>;

/** All that an admin sees of a member. */
export type ListedMember = Pick<
  User,
  'id' | 'displayName' | 'team' | 'email' | 'photoUrl' | 'isAdmin'
> & { hasLapsed: boolean };

export function listedMember(user: User): ListedMember {
  const { id, displayName, team, email, photoUrl, isAdmin } = user;
  return { id, displayName, team, email, photoUrl, isAdmin, hasLapsed: hasLapsed(user) };
}

/** Somebody who has signed in and stopped before their profile has only an address. */
export function nameOf({ displayName, email }: ListedMember): string {
  return displayName || email;
}

/** An address counts up to its `+` or `@`, as the domain would find everybody. */
export function searchWords(text: string): string[] {
  return wordsOf(text.replace(/(\+[^@\s]*)?@\S*/g, ''));
}

export function wordsOfMember({ displayName, team, email }: ListedMember): string[] {
  return searchWords(`${displayName} ${team} ${email}`);
}
