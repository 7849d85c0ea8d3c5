import { invariant } from 'es-toolkit';

import { snapToGrid } from '@/core/geo/privacyGrid';

import { candidatesIn, type Candidate, type Pool, type PoolSlot } from './pool';

export function snapped(slot: PoolSlot): PoolSlot {
  return { ...slot, ...snapToGrid(slot) };
}

/**
 * A slot and the others of its date, each in the middle of its grid cell. Hints see nothing else,
 * so trying one radius after another finds a colleague's cell at best.
 */
export function snappedView(slot: PoolSlot, pool: Pool): { own: Candidate; others: Candidate[] } {
  const sameDate = pool.slots.filter(({ date }) => date === slot.date);
  const [own, ...others] = candidatesIn({ ...pool, slots: [slot, ...sameDate].map(snapped) });
  invariant(own?.slot.id === slot.id, 'The pool lacks the owner of the slot.');
  return { own, others };
}
