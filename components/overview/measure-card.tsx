import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatFigure, MEASURES } from '@/core/overview/wording';

import { ChartCard } from './chart-card';
import { MeasureChart, type MeasureProps } from './measure-chart';

function Change({ measure, periods, shown }: MeasureProps) {
  const figure = shown.figures[measure];
  const before = periods[periods.indexOf(shown) - 1]?.figures[measure] ?? null;
  if (figure === null || before === null || figure === before) return null;

  const from = formatFigure(before, MEASURES[measure].isPercent);
  return figure > before ? (
    <Pill icon="arrow-up" tone="success" label={`Up from ${from}`} />
  ) : (
    <Pill icon="arrow-down" label={`Down from ${from}`} />
  );
}

export function MeasureCard(props: MeasureProps) {
  const { label, detail, isPercent } = MEASURES[props.measure];

  return (
    <ChartCard title={label} detail={detail}>
      <Row gap="md" wrap>
        <Text variant="display">{formatFigure(props.shown.figures[props.measure], isPercent)}</Text>
        <Change {...props} />
      </Row>
      <MeasureChart {...props} />
    </ChartCard>
  );
}
