import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Figures } from '@/core/overview/figures';
import { WEEKDAY_NAMES } from '@/core/overview/wording';

import { BarChart } from './bar-chart';

const NAME = 'Slots without a match';

export function WeekdayCard({ figures: { unmatchedPercents } }: { figures: Figures }) {
  const highest = Math.max(...unmatchedPercents.map((value) => value ?? 0));
  const bars = WEEKDAY_NAMES.map((weekday, index) => {
    const value = unmatchedPercents[index] ?? null;
    return { label: weekday.slice(0, 3), value, isMarked: value === highest && highest > 0 };
  });

  return (
    <Card>
      <Column>
        <Text variant="label" role="heading">
          {NAME}
        </Text>
        <Text variant="small" tone="muted">
          Of each weekday’s slots
        </Text>
      </Column>
      <BarChart name={NAME} bars={bars} color="muted" isPercent />
    </Card>
  );
}
