import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Chance } from '@/core/matching/hints';

import { CHANCE_LABELS, ChanceDot } from './date-cell';

const CHANCES: Chance[] = ['likely', 'maybe'];

/** Explains the dots that are on screen. It always takes a line, so that the form doesn't jump. */
export function ChanceLegend({ shown }: { shown: (Chance | undefined)[] }) {
  const chances = CHANCES.filter((chance) => shown.includes(chance));

  return (
    <Row wrap gap="lg" aria-hidden>
      {chances.map((chance) => (
        <Row key={chance}>
          <ChanceDot chance={chance} />
          <Text variant="small" tone="muted">
            {CHANCE_LABELS[chance]}
          </Text>
        </Row>
      ))}
      {chances.length === 0 && (
        <Text variant="small" tone="muted">
          Tap a weekday, or a single date.
        </Text>
      )}
    </Row>
  );
}
