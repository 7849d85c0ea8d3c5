import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { fillOf } from '@/constants/palette';
import { maxTextScale } from '@/constants/tokens';
import { WEEKDAYS, type Kind } from '@/core/model/slot';
import { nameOfWeekday } from '@/core/slots/wording';

import { Tile } from './tile';

type Props = {
  kind: Kind;
  weekdays: number[];
  onToggle: (weekday: number) => void;
  renderDates?: (weekday: number) => ReactNode;
};

export function WeekdayPicker({ kind, weekdays, onToggle, renderDates }: Props) {
  return (
    <Row gap="xs" style={{ alignItems: 'flex-start' }}>
      {WEEKDAYS.map((weekday) => {
        const isChosen = weekdays.includes(weekday);
        const { long, short } = nameOfWeekday(weekday);
        return (
          <Column key={weekday} gap="xs" fill>
            <Tile
              role="checkbox"
              aria-label={long}
              kind={kind}
              isChosen={isChosen}
              onPress={() => onToggle(weekday)}
            >
              <Text
                variant="label"
                tone={isChosen ? fillOf(kind).foreground : 'text'}
                maxFontSizeMultiplier={maxTextScale.column}
              >
                {short}
              </Text>
            </Tile>
            {renderDates?.(weekday)}
          </Column>
        );
      })}
    </Row>
  );
}
