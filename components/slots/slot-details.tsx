import type { ReactNode } from 'react';

import { InfoRow, RowGroup } from '@/components/ui/rows';
import { describeRadius } from '@/core/map/radius';
import type { SlotSettings } from '@/core/model/slot';
import { peopleMetOf } from '@/core/slots/draft';
import { describeWeeklyLimit } from '@/core/slots/wording';
import { countOf } from '@/core/text/countOf';

import { PEOPLE_MET_CHOICES, TARGETS } from './choices';

type Props = { settings: SlotSettings; placeName?: string; children?: ReactNode };

export function SlotDetails({ settings, placeName = 'your location', children }: Props) {
  const { kind: tone, groupSize, smallestGroup, perWeek } = settings;
  const { icon, label } = PEOPLE_MET_CHOICES[peopleMetOf(settings)];
  const takesSmaller = smallestGroup !== null && smallestGroup < groupSize;

  return (
    <RowGroup>
      <InfoRow
        icon="people"
        tone={tone}
        label={`${groupSize} people`}
        detail={
          takesSmaller
            ? `Or as few as ${smallestGroup}.`
            : `You and ${countOf(groupSize - 1, 'other')}.`
        }
      />
      <InfoRow
        icon="walk"
        tone={tone}
        label={describeRadius(settings.radiusM)}
        detail={`From ${placeName}.`}
      />
      <InfoRow {...TARGETS[settings.target]} tone={tone} />
      {settings.waitsForNew && <InfoRow icon={icon} tone={tone} label={label} />}
      {perWeek !== null && (
        <InfoRow icon="calendar-number" tone={tone} label={describeWeeklyLimit(perWeek)} />
      )}
      {children}
    </RowGroup>
  );
}
