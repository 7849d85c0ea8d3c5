import { unparse } from 'papaparse';

import { NO_FIGURES } from '@/core/overview/figures';
import {
  finishedPeriodsFrom,
  firstUnfinishedDate,
  type CountedPeriod,
  type Overview,
  type Unit,
} from '@/core/overview/periods';
import { MEASURES, MEASURES_BY } from '@/core/overview/wording';
import { WEEKDAY_NAMES } from '@/core/slots/wording';
import type { Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import { adminCall } from '@/functions/src/company/adminCall';
import type { Backend } from '@/functions/src/platform/backend';
import { companiesIn } from '@/functions/src/platform/collections';
import { dataOf, required } from '@/functions/src/platform/documents';

import { periodsIn, type StoredPeriod } from './collections';

// Twelve finished months, and the present one.
const DAYS_SHOWN = 396;

// Without it, Excel reads the file in an older encoding.
const UTF8_MARK = '\ufeff';

const CSV_COLUMNS = [
  'Company',
  'Period',
  'First day',
  ...MEASURES_BY.month.map((measure) => {
    const { label, isPercent } = MEASURES[measure];
    return isPercent ? `${label} (%)` : label;
  }),
  ...WEEKDAY_NAMES.map((weekday) => `Unmatched on ${weekday} (%)`),
];

/** A period without slots is not stored. It is shown like any other with too few people. */
function seriesOf(unit: Unit, stored: StoredPeriod[], now: Instant): CountedPeriod[] {
  const periods = stored.filter((period) => period.unit === unit);
  if (!periods[0]) return [];
  return finishedPeriodsFrom(periods[0], now).flatMap(({ start }) => {
    const { figures } = periods.find((period) => period.start === start) ?? { figures: NO_FIGURES };
    return figures ? { unit, start, figures } : [];
  });
}

async function overviewOf({ db, now }: Backend, companyId: string): Promise<Overview> {
  const periods = periodsIn(db)
    .where('companyId', '==', companyId)
    .where('start', '>=', daysAfter(firstUnfinishedDate(now()), -DAYS_SHOWN))
    .orderBy('start');
  const stored = dataOf(await periods.get());
  return { week: seriesOf('week', stored, now()), month: seriesOf('month', stored, now()) };
}

export const readOverview = adminCall('readOverview', (backend, { companyId }) =>
  overviewOf(backend, companyId),
);

export const exportOverview = adminCall('exportOverview', async (backend, { companyId }) => {
  const [company, { month, week }] = await Promise.all([
    companiesIn(backend.db).doc(companyId).get(),
    overviewOf(backend, companyId),
  ]);
  const data = [...month, ...week].map(({ unit, start, figures }) => [
    required(company).name,
    unit,
    start,
    ...MEASURES_BY.month.map((measure) => figures[measure]),
    ...figures.unmatchedPercents,
  ]);
  // A spreadsheet would run a name that starts with "=", or in some countries split it at a ";".
  const asText = { escapeFormulae: true, quotes: (cell: unknown) => typeof cell === 'string' };
  return { csv: UTF8_MARK + unparse({ fields: CSV_COLUMNS, data }, asText) };
});
