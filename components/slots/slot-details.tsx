import { InfoRow, RowGroup } from '@/components/ui/rows';
import { describeRadius } from '@/core/map/radius';
import type { Repeat, Slot } from '@/core/model/slot';
import { describeRepeat } from '@/core/slots/wording';
import { countOf } from '@/core/text/countOf';

import { TARGETS, WAIT_FOR_NEW } from './choices';

export function SlotDetails({ slot, repeat }: { slot: Slot; repeat: Repeat | undefined }) {
  const tone = slot.kind;
  return (
    <RowGroup>
      <InfoRow
        icon="people"
        tone={tone}
        label={`${slot.groupSize} people`}
        detail={`You and ${countOf(slot.groupSize - 1, 'other')}.`}
      />
      <InfoRow
        icon="walk"
        tone={tone}
        label={describeRadius(slot.radiusM)}
        detail="From your location."
      />
      <InfoRow {...TARGETS[slot.target]} tone={tone} />
      {slot.waitsForNew && <InfoRow {...WAIT_FOR_NEW} tone={tone} />}
      {repeat && (
        <InfoRow
          icon="repeat"
          tone={tone}
          label={describeRepeat(repeat)}
          detail="Part of a weekly repeat."
        />
      )}
    </RowGroup>
  );
}
