import { contracts, type CallName, type CallOutput, type ParsedInput } from '@/core/calls';
import {
  hasLapsed,
  hasProfile,
  hasLocation,
  type MemberLocation,
  type User,
} from '@/core/model/user';
import { Refusal } from '@/core/refusal';

import type { Backend } from './backend';
import { callerNetwork } from './callerNetwork';
import { usersIn } from './collections';

type Request = { userId: string | undefined; data: unknown; forwardedFor?: string };

export type Handler<Name extends CallName> = (
  backend: Backend,
  request: Request,
) => Promise<CallOutput<Name>>;

export type Handlers = { [Name in CallName]: Handler<Name> };

// Shown where a schema has no message of its own, which means that the app sent what it never would.
const UNREADABLE = 'Noonish could not read that request. Update the app and try again.';

function parseInput<Name extends CallName>(name: Name, data: unknown): ParsedInput<Name> {
  const parsed = contracts[name].input.safeParse(data, { error: () => UNREADABLE });
  if (!parsed.success) {
    throw new Refusal('invalid-argument', parsed.error.issues[0]?.message ?? UNREADABLE);
  }
  return parsed.data as ParsedInput<Name>;
}

function requireSignedIn(userId: string | undefined): string {
  if (!userId) throw new Refusal('unauthenticated', 'Sign in to continue.');
  return userId;
}

/** A transaction that reads the caller again checks this again, as a removal may have come between. */
export function requireActive(user: User | undefined): User {
  if (user?.status !== 'active') {
    throw new Refusal('permission-denied', 'Your account no longer has access to Noonish.');
  }
  return user;
}

export function requireSetUp(member: User): User & MemberLocation {
  if (!hasProfile(member))
    throw new Refusal('failed-precondition', 'Enter your name and team first.');
  if (!hasLocation(member)) throw new Refusal('failed-precondition', 'Set your location first.');
  return member;
}

export function requireMatchable(member: User): User & MemberLocation {
  if (hasLapsed(member)) throw new Refusal('failed-precondition', 'Confirm your work email first.');
  return requireSetUp(member);
}

/** A call that anyone can make. */
export function publicCall<Name extends CallName>(
  name: Name,
  run: (backend: Backend, input: ParsedInput<Name>, network: string) => Promise<CallOutput<Name>>,
): Handler<Name> {
  return async (backend, { data, forwardedFor }) =>
    run(backend, parseInput(name, data), callerNetwork(forwardedFor));
}

/** A call for anybody who is signed in, also when they are locked out. */
export function accountCall<Name extends CallName>(
  name: Name,
  run: (backend: Backend, userId: string, input: ParsedInput<Name>) => Promise<CallOutput<Name>>,
): Handler<Name> {
  return async (backend, { userId, data }) =>
    run(backend, requireSignedIn(userId), parseInput(name, data));
}

/** Membership is read live, because a token outlives a removal. */
async function readMember({ db }: Backend, userId: string): Promise<User> {
  return requireActive((await usersIn(db).doc(userId).get()).data());
}

/** A call for members. */
export function memberCall<Name extends CallName>(
  name: Name,
  run: (backend: Backend, member: User, input: ParsedInput<Name>) => Promise<CallOutput<Name>>,
): Handler<Name> {
  return async (backend, { userId, data }) =>
    run(backend, await readMember(backend, requireSignedIn(userId)), parseInput(name, data));
}
