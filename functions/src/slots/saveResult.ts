import type { SaveReply } from '@/core/calls/slots';
import type { Slot } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';

/** Nothing is saved if any date clashes. */
export type SaveResult = { saved: Slot[]; clashes?: CalendarDate[] };

export function toReply({ saved, clashes }: SaveResult): SaveReply {
  if (clashes) return { outcome: 'clash', dates: clashes };
  return { outcome: 'saved', dates: saved.map(({ date }) => date) };
}
