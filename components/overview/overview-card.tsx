import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { MIN_PEOPLE } from '@/core/overview/figures';
import type { CountedPeriod } from '@/core/overview/periods';
import { describePeriod, formatFigure, MEASURES } from '@/core/overview/wording';

import { MeasureChart } from './measure-chart';

const HEADLINES = ['meals', 'firstMeetings', 'activeMembers'] as const;

/** The last finished week, with the meals of the weeks before it. */
export function OverviewCard({ weeks, onOpen }: { weeks: CountedPeriod[]; onOpen: () => void }) {
  const latest = weeks.at(-1);
  if (!latest || weeks.every(({ figures }) => figures.activeMembers === null)) {
    return (
      <RowGroup>
        <InfoRow
          icon="bar-chart"
          label="No overview yet"
          detail={`It starts after the first full week in which ${MIN_PEOPLE} members have a slot.`}
        />
      </RowGroup>
    );
  }

  return (
    <Card hero>
      <Text variant="eyebrow" tone="muted" role="heading">
        Week of {describePeriod(latest)}
      </Text>
      <Row wrap style={styles.figures}>
        {HEADLINES.map((measure) => (
          <Column key={measure} accessible>
            <Text variant="display" tone={measure === 'meals' ? 'primary' : 'text'}>
              {formatFigure(latest.figures[measure], false)}
            </Text>
            <Text variant="small" tone="muted">
              {MEASURES[measure].label.replace(' ', '\n')}
            </Text>
          </Column>
        ))}
      </Row>
      <MeasureChart measure="meals" periods={weeks} shown={latest} />
      <Button label="Open the overview" variant="tinted" compact onPress={onOpen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', justifyContent: 'space-between' },
});
