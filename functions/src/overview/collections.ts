import type { Figures, SlotOutcome } from '@/core/overview/figures';
import type { Period } from '@/core/overview/periods';
import type { CalendarDate, Instant } from '@/core/time/types';
import { collection } from '@/functions/src/platform/collections';
import type { Expiring } from '@/functions/src/platform/documents';

type Tally = { companyId: string; date: CalendarDate; slots: SlotOutcome[]; userIds: string[] };

/** How slots of one company and date ended. The slots are erased before their month is counted. */
export const slotTalliesIn = collection<Tally & Expiring>('slotTallies');

export type StoredPeriod = Period & {
  id: string;
  companyId: string;
  /** Null until it is first counted. */
  figures: Figures | null;
  /** When it is next counted, if ever. */
  dueAt: Instant | null;
};

export const periodsIn = collection<StoredPeriod>('overviewPeriods');

export function periodId(companyId: string, { unit, start }: Period): string {
  return `${companyId}_${unit}_${start}`;
}

/** The slots are tallied from the date `since`, up to the slot `afterId` of `date`. */
export type Progress = { since: CalendarDate; date: CalendarDate; afterId: string | null };

export const rollUpsIn = collection<Progress>('rollUps');
