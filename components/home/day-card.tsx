import { format, isSameDay, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { maxTextScale, space } from '@/constants/tokens';
import type { CalendarDate, Instant } from '@/core/time/types';

type Props = { date: CalendarDate; now: Instant; children: ReactNode };

/** A day's rows, beside its date. Each row speaks its own date to a screen reader. */
export function DayCard({ date, now, children }: Props) {
  const day = parseISO(date);
  const isToday = isSameDay(day, now);

  return (
    <Row style={styles.day}>
      <Column aria-hidden style={styles.date}>
        <Text
          variant="smallStrong"
          tone={isToday ? 'primary' : 'muted'}
          maxFontSizeMultiplier={maxTextScale.column}
        >
          {isToday ? 'Today' : format(day, 'EEE')}
        </Text>
        <Text
          variant="title"
          tone={isToday ? 'primary' : 'text'}
          maxFontSizeMultiplier={maxTextScale.column}
        >
          {format(day, 'd')}
        </Text>
      </Column>
      <Column fill>
        <RowGroup>{children}</RowGroup>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'flex-start' },
  date: { minWidth: 40, alignItems: 'center', paddingTop: space.md },
});
