import type { ReactNode } from 'react';

import { RadiusControl } from '@/components/map/radius-control';
import { WAIT_FOR_NEW } from '@/components/slots/choices';
import { ClashSheet } from '@/components/slots/clash-sheet';
import { GroupSizePicker } from '@/components/slots/group-size-picker';
import { TargetControl } from '@/components/slots/target-control';
import { WindowField } from '@/components/slots/window-field';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { isActive } from '@/core/model/slot';
import { useOwnLocation } from '@/domains/location/useOwnLocation';
import type { SlotForm } from '@/domains/slots/useEditForm';
import { useSlots } from '@/domains/slots/useSlots';
import { LeaveGuard } from '@/navigation/leave-guard';
import { LocationRow } from '@/screens/location/location-row';

type Props = { form: SlotForm; repeatSwitch?: ReactNode };

/** All that the editor has from the time down, for new slots and for an edit. */
export function SettingsFields({ form, repeatSwitch }: Props) {
  const { settings, change, clashes } = form;
  const { position } = useOwnLocation();
  const slots = useSlots().data ?? [];

  return (
    <>
      <WindowField settings={settings} onChange={change} />
      <Section title="Group size" aside="Including you">
        <GroupSizePicker settings={settings} onChange={change} />
      </Section>
      <Section title="Distance">
        <RadiusControl
          center={position}
          radiusM={settings.radiusM}
          onChange={(radiusM) => change({ radiusM })}
        />
      </Section>
      <RowGroup>
        <LocationRow />
      </RowGroup>
      <Section title="Match with">
        <TargetControl target={settings.target} onChange={(target) => change({ target })} />
      </Section>
      <RowGroup>
        {repeatSwitch}
        <SwitchRow
          {...WAIT_FOR_NEW}
          value={settings.waitsForNew}
          onChange={(waitsForNew) => change({ waitsForNew })}
        />
      </RowGroup>
      {clashes.length > 0 && (
        <ClashSheet
          dates={clashes}
          inTheWay={slots.filter(
            (slot) =>
              slot.seriesId !== form.seriesId &&
              isActive(slot) &&
              slot.startTime < settings.endTime &&
              settings.startTime < slot.endTime,
          )}
          onSkip={clashes.length < form.dates.length ? form.save : undefined}
          isSaving={form.isSaving}
          onClose={form.dismissClashes}
        />
      )}
      <LeaveGuard hasChanges={form.hasChanges} />
    </>
  );
}
