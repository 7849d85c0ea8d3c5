import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { SaveReply } from '@/core/calls/slots';
import type { Slot } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';
import { matchSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';

type Attempt = { saved: Slot[] } | { clashes: CalendarDate[] };

/** The slots are stored and stay due for the sweep, so a failure here doesn't fail the save. */
export async function matchSaved(backend: Backend, saved: Slot[]): Promise<void> {
  const open = saved.filter(({ state }) => state === 'open');
  try {
    await matchSlots(backend, open);
  } catch (error) {
    logError('Matching on save failed.', error);
  }
}

/** Runs a transaction that stores slots unless they clash, and then matches what it stored. */
export async function saveAndMatch(
  backend: Backend,
  save: (tx: Transaction) => Promise<Attempt>,
): Promise<SaveReply> {
  const attempt = await backend.db.runTransaction(save);
  if ('clashes' in attempt) return { outcome: 'clash', dates: attempt.clashes };

  await matchSaved(backend, attempt.saved);
  return { outcome: 'saved', dates: attempt.saved.map(({ date }) => date) };
}
