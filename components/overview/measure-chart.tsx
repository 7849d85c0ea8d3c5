import type { Colors } from '@/constants/palette';
import type { CountedPeriod } from '@/core/overview/periods';
import { labelPeriod, MEASURES, type Measure } from '@/core/overview/wording';

import { BarChart } from './bar-chart';

export type MeasureProps = { measure: Measure; periods: CountedPeriod[]; shown: CountedPeriod };

const BARS = 12;

const COLORS: Record<Measure, keyof Colors> = {
  activeMembers: 'sky',
  meals: 'primary',
  firstMeetings: 'rose',
  matchedPercent: 'success',
  meetAgainPercent: 'primary',
};

/** The latest periods, or earlier ones if the shown period is not among them. */
export function MeasureChart({ measure, periods, shown }: MeasureProps) {
  const { label, isPercent } = MEASURES[measure];
  const first = Math.max(0, Math.min(periods.length - BARS, periods.indexOf(shown)));
  const bars = periods.slice(first, first + BARS).map((period) => ({
    label: labelPeriod(period),
    value: period.figures[measure],
    isMarked: period === shown,
  }));

  return (
    <BarChart
      name={`${label} by ${shown.unit}`}
      bars={bars}
      color={COLORS[measure]}
      isPercent={isPercent}
    />
  );
}
