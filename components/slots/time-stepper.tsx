import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { FIRST_TIME, LAST_TIME } from '@/core/slots/draft';
import type { ClockTime } from '@/core/time/types';
import { clockTimeOf, minutesOfDay, STEP_MINUTES } from '@/core/time/wallClock';

import { TimeSheet } from './time-sheet';

type Props = { label: string; time: ClockTime; onChange: (time: ClockTime) => void };

/** A time to nudge by quarter-hours, or to tap for a bigger jump. */
export function TimeStepper({ label, time, onChange }: Props) {
  const shown = useTimeFormat().time(time);
  const [isPicking, setPicking] = useState(false);
  const moveBy = (minutes: number) => onChange(clockTimeOf(minutesOfDay(time) + minutes));

  return (
    <Row wrap style={styles.row}>
      <Text variant="calloutStrong">{label}</Text>
      <Row gap="xs" style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="outline"
          label={`${label} earlier`}
          disabled={time === FIRST_TIME}
          onPress={() => moveBy(-STEP_MINUTES)}
        />
        <Touchable
          aria-label={`${label} time, ${shown}`}
          onPress={() => setPicking(true)}
          style={styles.time}
        >
          <Text variant="title" centered style={styles.digits}>
            {shown}
          </Text>
        </Touchable>
        <IconButton
          icon="add"
          variant="outline"
          label={`${label} later`}
          disabled={time === LAST_TIME}
          onPress={() => moveBy(STEP_MINUTES)}
        />
      </Row>
      {isPicking && (
        <TimeSheet
          title={`${label} time`}
          time={time}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingVertical: space.sm },
  stepper: { maxWidth: '100%' },
  time: { flexShrink: 1, minWidth: 100, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
