import { format, parseISO } from 'date-fns';
import { xor } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { WEEKDAYS, type SlotSettings } from '@/core/model/slot';
import { isAwayOn, type Away } from '@/core/slots/away';
import { datesAhead, type LocalClock } from '@/core/slots/dates';
import { nameOfWeekday } from '@/core/slots/wording';

import { Tile } from './tile';

type Props = {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  settings: SlotSettings;
  clock: LocalClock;
  away: Away | null;
};

/** A chip for each weekday, with the two dates that it stands for. */
export function WeekdayPicker({ weekdays, onChange, settings, clock, away }: Props) {
  return (
    <Row wrap gap="xs">
      {WEEKDAYS.map((weekday) => {
        const isChosen = weekdays.includes(weekday);
        const days = datesAhead([weekday], settings.startTime, clock).map((date) => ({
          label: date === clock.date ? 'Today' : format(parseISO(date), 'd MMM'),
          isAway: isAwayOn(date, away),
        }));
        const spoken = days.map(({ label, isAway }) => (isAway ? `away ${label}` : label));

        return (
          <Tile
            key={weekday}
            role="checkbox"
            aria-label={nameOfWeekday(weekday).long}
            accessibilityHint={spoken.join(', ')}
            kind={settings.kind}
            isChosen={isChosen}
            onPress={() => onChange(xor(weekdays, [weekday]))}
          >
            <Text variant="label" tone={isChosen ? 'onFill' : 'text'}>
              {nameOfWeekday(weekday).short}
            </Text>
            <Column>
              {days.map(({ label, isAway }) => (
                <Text
                  key={label}
                  variant="small"
                  tone={isChosen ? 'onFill' : 'muted'}
                  centered
                  style={isAway && styles.away}
                >
                  {label}
                </Text>
              ))}
            </Column>
          </Tile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ away: { textDecorationLine: 'line-through' } });
