import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { Repeat } from '@/core/model/slot';
import { describeRepeat } from '@/core/slots/wording';
import { useRepeatChange } from '@/domains/slots/useRepeatChange';

function RepeatRow({ repeat }: { repeat: Repeat }) {
  const window = useTimeFormat().window(repeat.settings);
  const stop = useRepeatChange(repeat, 'stop');
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <LinkRow
        icon="repeat"
        tone={repeat.settings.kind}
        label={describeRepeat(repeat)}
        detail={repeat.renewsAt === null ? `${window} · paused` : window}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title="Stop this repeat?"
          message="No new dates will be added. The slots that are already posted stay."
          confirm={{ label: 'Stop repeating', ...stop }}
          destructive
          closeLabel="Keep repeating"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function Routine({ repeats }: { repeats: Repeat[] }) {
  const navigation = useNavigation();
  return (
    <Section title="Your routine">
      <RowGroup>
        {repeats.map((repeat) => (
          <RepeatRow key={repeat.id} repeat={repeat} />
        ))}
        <LinkRow
          icon="airplane"
          label="I’m away"
          detail="Clear the days you’re not around."
          onPress={() => navigation.navigate('Away')}
        />
      </RowGroup>
    </Section>
  );
}
