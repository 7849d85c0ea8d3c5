import type { ReactNode } from 'react';

import { RadiusControl } from '@/components/map/radius-control';
import { PEOPLE_MET_CHOICES, TARGETS } from '@/components/slots/choices';
import { ClashSheet } from '@/components/slots/clash-sheet';
import { GroupSizePicker } from '@/components/slots/group-size-picker';
import { SmallestGroup } from '@/components/slots/smallest-group';
import { WindowField } from '@/components/slots/window-field';
import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { isActive, targetSchema } from '@/core/model/slot';
import { overlapOnTheClock, PEOPLE_MET, peopleMetOf } from '@/core/slots/draft';
import type { SlotForm } from '@/domains/slots/useEditForm';
import { usePlaceChoice } from '@/domains/slots/usePlaceChoice';
import { useSlots } from '@/domains/slots/useSlots';
import { LeaveGuard } from '@/navigation/leave-guard';

import { WhereRow } from './where-row';

const TARGET_OPTIONS = targetSchema.options.map((value) => ({ ...TARGETS[value], value }));
const PEOPLE_MET_OPTIONS = (['newFirst', 'onlyNew', 'anyone'] as const).map((value) => ({
  ...PEOPLE_MET_CHOICES[value],
  value,
}));

type Props = { form: SlotForm; repeatSwitch?: ReactNode };

/** All that the editor has from the time down, for new slots, an edit and a routine. */
export function SettingsFields({ form, repeatSwitch }: Props) {
  const { settings, change, clashes } = form;
  const { position } = usePlaceChoice(settings.placeId);
  const slots = useSlots().data ?? [];
  const inTheWay = slots.filter(
    (slot) =>
      slot.seriesId !== form.seriesId && isActive(slot) && overlapOnTheClock(slot, settings),
  );

  return (
    <>
      <WindowField settings={settings} onChange={change} />
      <Section title="Group size" aside="Including you">
        <GroupSizePicker settings={settings} onChange={change} />
        <SmallestGroup settings={settings} onChange={change} />
      </Section>
      <Section title="Distance">
        <RowGroup>
          <WhereRow placeId={settings.placeId} onChange={(placeId) => change({ placeId })} />
        </RowGroup>
        <RadiusControl
          center={position}
          radiusM={settings.radiusM}
          onChange={(radiusM) => change({ radiusM })}
        />
      </Section>
      <RowGroup>
        {repeatSwitch}
        <ChoiceRow
          label="Match with"
          options={TARGET_OPTIONS}
          value={settings.target}
          onChange={(target) => change({ target })}
        />
        <ChoiceRow
          label="People you’ve met"
          options={PEOPLE_MET_OPTIONS}
          value={peopleMetOf(settings)}
          onChange={(choice) => change(PEOPLE_MET[choice])}
        />
      </RowGroup>
      {clashes.length > 0 && (
        <ClashSheet
          dates={clashes}
          inTheWay={inTheWay}
          onSkip={clashes.length < form.dates.length ? form.save : undefined}
          isSaving={form.isSaving}
          onClose={form.dismissClashes}
        />
      )}
      <LeaveGuard hasChanges={form.hasChanges} />
    </>
  );
}
