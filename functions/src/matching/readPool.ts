import { difference, partition, union, unionBy, uniq } from 'es-toolkit';

import { mayFitAny } from '@/core/matching/nearby';
import { candidatesIn } from '@/core/matching/pool';
import { membersFit } from '@/core/matching/rules';
import { searchesFor } from '@/core/matching/searchAreas';
import type { Slot } from '@/core/model/slot';
import { canBeMatched, type User } from '@/core/model/user';
import type { Instant } from '@/core/time/types';
import { withoutMissed } from '@/functions/src/matches/missedMeals';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { readHistory } from './readHistory';
import { readSlotsNear } from './readSlotsNear';

/** How many of the neighbours' documents to read at most. */
export type ReadLimits = Record<'slots' | 'owners' | 'matches', number | null>;

/** For whatever a member waits for. The sweep does the rest. */
export const CALL_LIMITS: ReadLimits = { slots: 250, owners: 120, matches: 150 };
export const NO_LIMITS: ReadLimits = { slots: null, owners: null, matches: null };

/**
 * A pair's history is known from either side. So a neighbour's own is needed only if they could sit
 * with another neighbour: in a larger group, or because their slot is due too.
 */
function whoseHistoryMatters(own: Slot[], near: Slot[], users: User[], now: Instant): string[] {
  const relevant = near.filter(
    ({ groupSize, dueAt }) => groupSize > 2 || (dueAt !== null && dueAt <= now),
  );
  const noHistory = { blocks: [], meetings: [], cancellations: [] };
  const membersOf = (slots: Slot[]) =>
    uniq(candidatesIn({ slots, users, ...noHistory }).map(({ member }) => member));
  const owners = membersOf(own);
  return membersOf(relevant)
    .filter((member) => owners.some((owner) => membersFit(owner, member)))
    .map(({ id }) => id);
}

/** The open slots that may fit any of these, with what the rules need to know of their owners. */
export async function readPool(backend: Backend, own: Slot[], limits: ReadLimits) {
  const { db } = backend;
  const now = backend.now();
  const ownIds = uniq(own.map(({ userId }) => userId));
  const searches = own.flatMap((slot) => searchesFor(slot, now));

  const [found, ownHistory] = await Promise.all([
    readSlotsNear(db, searches, limits.slots),
    readHistory(backend, ownIds, null),
  ]);
  const slots = found.slots.filter(mayFitAny(own, now));

  const nearIds = slots.map(({ userId }) => userId);
  const ownerIds = union(ownIds, nearIds);
  const ownerRefs = ownerIds.slice(0, limits.owners ?? undefined).map((id) => usersIn(db).doc(id));
  const users = (await readAll(db, ownerRefs)).filter(canBeMatched);

  const otherIds = difference(whoseHistoryMatters(own, slots, users, now), ownIds);
  const otherHistory = await readHistory(backend, otherIds, limits.matches);
  const matches = unionBy(ownHistory.matches, otherHistory.matches, ({ id }) => id);
  const [cancellations, meetings] = partition(matches, ({ state }) => state === 'cancelled');

  return {
    slots,
    users,
    blocks: [...ownHistory.blocks, ...otherHistory.blocks],
    meetings: await withoutMissed(db, meetings),
    cancellations,
    historyOf: new Set(otherHistory.isComplete ? [...ownIds, ...otherIds] : ownIds),
    isComplete: found.isComplete && ownerRefs.length === ownerIds.length && otherHistory.isComplete,
  };
}

export type StoredPool = Awaited<ReturnType<typeof readPool>>;
