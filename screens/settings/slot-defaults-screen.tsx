import { useState } from 'react';

import { RadiusControl } from '@/components/map/radius-control';
import { TargetControl } from '@/components/slots/target-control';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useOwnLocation } from '@/domains/location/useOwnLocation';
import { useMember } from '@/domains/session/member';
import { useSavePreferences } from '@/domains/settings/useSavePreferences';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';

export function SlotDefaultsScreen() {
  const member = useMember();
  const { position } = useOwnLocation();
  const [defaultRadiusM, setRadiusM] = useState(member.defaultRadiusM);
  const [defaultTarget, setTarget] = useState(member.defaultTarget);
  const save = useSavePreferences(useLeaveSaved());

  return (
    <Screen
      footer={
        <Button
          label="Save"
          pending={save.isPending}
          onPress={() => save.run({ defaultRadiusM, defaultTarget })}
        />
      }
    >
      <Heading
        eyebrow="New slots"
        title="Your defaults"
        message="Slots that you have posted stay as they are."
      />
      <Section title="How far">
        <RadiusControl center={position} radiusM={defaultRadiusM} onChange={setRadiusM} />
      </Section>
      <Section title="With whom">
        <TargetControl target={defaultTarget} onChange={setTarget} />
      </Section>
      <LeaveGuard
        hasChanges={
          defaultRadiusM !== member.defaultRadiusM || defaultTarget !== member.defaultTarget
        }
      />
    </Screen>
  );
}
