import { useState } from 'react';

import { MeasureCard } from '@/components/overview/measure-card';
import { PeriodStepper } from '@/components/overview/period-stepper';
import { WeekdayCard } from '@/components/overview/weekday-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { MIN_PEOPLE } from '@/core/overview/figures';
import type { CountedPeriod, Period, Unit } from '@/core/overview/periods';
import { MEASURES_BY } from '@/core/overview/wording';
import { useOverviewExport } from '@/domains/company/useOverviewExport';
import { useAnswer } from '@/domains/feedback/useCall';

const UNIT_OPTIONS = [
  { value: 'week', label: 'By week' },
  { value: 'month', label: 'By month' },
] as const;

function Charts({ unit, periods }: { unit: Unit; periods: CountedPeriod[] }) {
  const [chosen, setChosen] = useState<Period>();
  const shown = periods.find(({ start }) => start === chosen?.start) ?? periods.at(-1);
  if (!shown) {
    return (
      <EmptyState
        icon="bar-chart"
        title={`No finished ${unit} yet`}
        message={`A ${unit} appears here a day after its end.`}
      />
    );
  }

  return (
    <Column gap="md">
      <PeriodStepper periods={periods} shown={shown} onChange={setChosen} />
      {MEASURES_BY[unit].map((measure) => (
        <MeasureCard key={measure} measure={measure} periods={periods} shown={shown} />
      ))}
      <WeekdayCard figures={shown.figures} />
      <Text variant="small" tone="muted">
        To protect your members, a figure about fewer than {MIN_PEOPLE} people is shown as a dash.
      </Text>
    </Column>
  );
}

export function OverviewScreen() {
  const [unit, setUnit] = useState<Unit>('week');
  const share = useOverviewExport();

  return (
    <Screen
      footer={
        <Button
          label="Share as CSV"
          icon="share-outline"
          pending={share.isPending}
          onPress={share.run}
        />
      }
    >
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <Loaded from={useAnswer('readOverview', {})}>
        {(overview) => <Charts key={unit} unit={unit} periods={overview[unit]} />}
      </Loaded>
    </Screen>
  );
}
