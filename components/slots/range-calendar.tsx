import { addMonths, format, isSameMonth, parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { tint } from '@/constants/palette';
import { themedStyles } from '@/constants/theme';
import { maxTextScale, radius, TOUCH_TARGET } from '@/constants/tokens';
import { WEEKDAYS } from '@/core/model/slot';
import type { Absence } from '@/core/model/user';
import { isAwayOn } from '@/core/slots/away';
import { workWeeksOf } from '@/core/slots/dates';
import { nameOfWeekday } from '@/core/slots/wording';
import { formatDate } from '@/core/time/format';
import type { CalendarDate } from '@/core/time/types';

type Props = { today: CalendarDate; range: Absence | null; onPick: (date: CalendarDate) => void };

/** A month of weekdays, as slots have no others, with a range marked on it. */
export function RangeCalendar({ today, range, onPick }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(parseISO(range && today < range.from ? range.from : today));

  function renderDay(date: CalendarDate) {
    if (!isSameMonth(parseISO(date), month)) return <View key={date} style={styles.cell} />;
    const isInRange = range !== null && isAwayOn(date, [range]);
    const isEnd = date === range?.from || date === range?.to;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date)}
        aria-selected={isInRange}
        disabled={date < today}
        onPress={() => onPick(date)}
        style={[styles.cell, styles.day, isInRange && styles.inRange, isEnd && styles.end]}
      >
        <Text variant={date === today ? 'label' : 'body'} tone={isEnd ? 'onFill' : 'text'} centered>
          {parseISO(date).getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={isSameMonth(month, parseISO(today))}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" role="heading" centered style={styles.cell}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Column gap="xs">
        <Row gap="xs" aria-hidden>
          {WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              variant="smallStrong"
              tone="muted"
              centered
              maxFontSizeMultiplier={maxTextScale.column}
              style={styles.cell}
            >
              {nameOfWeekday(weekday).short}
            </Text>
          ))}
        </Row>
        {workWeeksOf(month).map((week) => (
          <Row key={week[0]} gap="xs">
            {week.map(renderDay)}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1 },
  day: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.field },
  inRange: { backgroundColor: tint(colors.primary) },
  end: { backgroundColor: colors.primary },
}));
