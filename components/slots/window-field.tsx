import { FieldNote } from '@/components/ui/field-note';
import { RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import type { SlotSettings } from '@/core/model/slot';
import { changeOfStart, problemWith } from '@/core/slots/draft';
import { describeLength } from '@/core/slots/wording';

import { TimeStepper } from './time-stepper';

type Props = { settings: SlotSettings; onChange: (change: Partial<SlotSettings>) => void };

export function WindowField({ settings, onChange }: Props) {
  return (
    <Section title="Time" aside={describeLength(settings) || undefined}>
      <RowGroup>
        <TimeStepper
          label="Start"
          time={settings.startTime}
          onChange={(startTime) => onChange(changeOfStart(settings, startTime))}
        />
        <TimeStepper
          label="End"
          time={settings.endTime}
          onChange={(endTime) => onChange({ endTime })}
        />
      </RowGroup>
      <FieldNote error={problemWith(settings)} />
    </Section>
  );
}
