import type { Figures } from '@/core/overview/figures';
import { WEEKDAY_NAMES } from '@/core/slots/wording';

import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';

const NAME = 'Slots without a match';

export function WeekdayCard({ figures: { unmatchedPercents } }: { figures: Figures }) {
  const highest = Math.max(...unmatchedPercents.map((value) => value ?? 0));
  const bars = WEEKDAY_NAMES.map((weekday, index) => {
    const value = unmatchedPercents[index] ?? null;
    return { label: weekday.slice(0, 3), value, isMarked: value === highest && highest > 0 };
  });

  return (
    <ChartCard title={NAME} detail="Of each weekday’s slots">
      <BarChart name={NAME} bars={bars} color="muted" isPercent />
    </ChartCard>
  );
}
