import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { timesOnOffer } from '@/core/matches/plan';
import type { Match } from '@/core/model/match';
import { formatDay } from '@/core/time/format';
import type { ClockTime } from '@/core/time/types';
import { useNow } from '@/domains/app/useNow';
import { useProposeTime } from '@/domains/plans/useProposals';

export function ProposeTimeSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const now = useNow();
  const format = useTimeFormat();
  const propose = useProposeTime(match.id, onClose);
  const [tapped, setTapped] = useState<ClockTime>();
  const times = timesOnOffer(match, now).filter((time) => time !== match.meetTime);
  const chosen = times.find((time) => time === tapped);

  return (
    <Sheet title="Propose a time" onClose={onClose}>
      <Text variant="callout" tone="muted">
        {formatDay(match.date, now)}, everyone is free {format.window(match.window)}.
        {match.meetTime &&
          ` The plan stays at ${format.time(match.meetTime)} until everyone accepts another time.`}
      </Text>
      {times.length === 0 && (
        <Banner message="No other time is left to propose. You can still write in the chat." />
      )}
      <Row wrap>
        {times.map((time) => (
          <Chip
            key={time}
            label={format.time(time)}
            selected={time === chosen}
            onPress={() => setTapped(time)}
            style={styles.time}
          />
        ))}
      </Row>
      <Button
        label={chosen ? `Propose ${format.time(chosen)}` : 'Choose a time'}
        disabled={!chosen}
        pending={propose.isPending}
        onPress={() => chosen && propose.run(chosen)}
      />
    </Sheet>
  );
}

// Four to a row make an hour.
const styles = StyleSheet.create({ time: { minWidth: '23%' } });
