import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { SaveReply } from '@/core/calls/slots';
import type { Search } from '@/core/matching/searchAreas';
import type { Slot } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';
import { matchSlots } from '@/functions/src/matching/matchSlots';
import { readSlotsNear } from '@/functions/src/matching/readSlotsNear';
import type { Backend } from '@/functions/src/platform/backend';

type Attempt = { saved: Slot[] } | { clashes: CalendarDate[] };

/** Saved slots stay due for the sweep, so a failure to match them doesn't fail the save. */
function logMatchingFailure(error: unknown): undefined {
  logError('Matching on save failed.', error);
}

export function matchSaved(backend: Backend, saved: Slot[], glimpse?: Slot[]): Promise<void> {
  const open = saved.filter(({ state }) => state === 'open');
  return matchSlots(backend, open, glimpse).catch(logMatchingFailure);
}

/**
 * Runs a transaction that stores slots unless they clash, and then matches what it stored. Any
 * `searches` that are known beforehand run meanwhile, so that the first match comes sooner.
 */
export async function saveAndMatch(
  backend: Backend,
  save: (tx: Transaction) => Promise<Attempt>,
  searches: Search[] = [],
): Promise<SaveReply> {
  const [attempt, glimpse] = await Promise.all([
    backend.db.runTransaction(save),
    readSlotsNear(backend.db, searches).catch(logMatchingFailure),
  ]);
  if ('clashes' in attempt) return { outcome: 'clash', dates: attempt.clashes };

  await matchSaved(backend, attempt.saved, glimpse);
  return { outcome: 'saved', dates: attempt.saved.map(({ date }) => date) };
}
