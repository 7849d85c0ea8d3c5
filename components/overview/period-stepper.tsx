import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Period } from '@/core/overview/periods';
import { describePeriod } from '@/core/overview/wording';

type Props = { periods: Period[]; shown: Period; onChange: (period: Period) => void };

export function PeriodStepper({ periods, shown, onChange }: Props) {
  const earlier = periods[periods.indexOf(shown) - 1];
  const later = periods[periods.indexOf(shown) + 1];

  return (
    <Row>
      <Column fill>
        <Text variant="title" role="heading" aria-live="polite">
          {describePeriod(shown)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-back"
        label={`Earlier ${shown.unit}`}
        variant="outline"
        disabled={!earlier}
        onPress={() => onChange(earlier ?? shown)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Later ${shown.unit}`}
        variant="outline"
        disabled={!later}
        onPress={() => onChange(later ?? shown)}
      />
    </Row>
  );
}
