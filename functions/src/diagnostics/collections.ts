import type { ErrorReport } from '@/core/diagnostics/errorReport';
import type { UsageCounts } from '@/core/diagnostics/usage';
import type { CalendarDate } from '@/core/time/types';
import { collection } from '@/functions/src/platform/collections';
import type { Expiring } from '@/functions/src/platform/documents';

type Daily = Expiring & { date: CalendarDate };

/** Totals for a day in UTC. Like the error reports, they say nothing of who sent them. */
export const usageIn = collection<Daily & { counts: UsageCounts }>('usage');

/** One document for each fault, build and day. */
export const errorReportsIn = collection<Daily & ErrorReport & { build: string; count: number }>(
  'errorReports',
);
