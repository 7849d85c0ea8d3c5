import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { ClockTime } from '@/core/time/types';
import { clockTimeOf, minutesOfDay, STEP_MINUTES } from '@/core/time/wallClock';

const MINUTES = range(0, 60, STEP_MINUTES).map((value) => ({
  value,
  label: clockTimeOf(value).slice(2),
}));

type Props = {
  title: string;
  time: ClockTime;
  onPick: (time: ClockTime) => void;
  onClose: () => void;
};

/** Any quarter-hour of the day, in two taps. */
export function TimeSheet({ title, time, onPick, onClose }: Props) {
  const format = useTimeFormat();
  const [hour, setHour] = useState(Math.floor(minutesOfDay(time) / 60));
  const [minute, setMinute] = useState(minutesOfDay(time) % 60);
  const picked = clockTimeOf(hour * 60 + minute);

  return (
    <Sheet title={title} onClose={onClose}>
      <Row wrap gap="xs">
        {range(24).map((option) => (
          <Chip
            key={option}
            label={format.time(clockTimeOf(option * 60)).replace(':00', '')}
            selected={option === hour}
            onPress={() => setHour(option)}
            style={styles.hour}
          />
        ))}
      </Row>
      <SegmentedControl label="Minutes" options={MINUTES} value={minute} onChange={setMinute} />
      <Button
        label={`Set to ${format.time(picked)}`}
        onPress={() => {
          onPick(picked);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ hour: { flexGrow: 1, minWidth: '23%', paddingHorizontal: 0 } });
