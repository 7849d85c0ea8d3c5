import { useState } from 'react';

import { HowOften } from '@/components/slots/how-often';
import { KindControl } from '@/components/slots/kind-control';
import { WeekdayPicker } from '@/components/slots/weekday-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FieldNote } from '@/components/ui/field-note';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { Repeat } from '@/core/model/slot';
import { useBanNotice } from '@/domains/slots/useAvailability';
import { useFits } from '@/domains/slots/useFits';
import { useRepeatChange } from '@/domains/slots/useRepeatChange';
import { useRoutineForm } from '@/domains/slots/useRoutineForm';
import { useRepeat } from '@/domains/slots/useSlots';
import { useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { useFrozenWhenLeft } from '@/navigation/useFrozenWhenLeft';

import { EditorFooter } from './editor-footer';
import { SettingsFields } from './settings-fields';

const IS_STOPPED = {
  icon: 'repeat',
  title: 'This routine has stopped',
  message: 'The slots that it posted are still on Home.',
} as const;

function RoutineForm({ repeat }: { repeat: Repeat }) {
  const leave = useLeaveSaved();
  const form = useRoutineForm(repeat, leave);
  const stop = useRepeatChange(repeat.id, 'stop', leave);
  const banNotice = useBanNotice();
  const [isAsking, setAsking] = useState(false);
  const { settings, weekdays, dates, change } = form;
  const fits = useFits({ settings, dates });
  const obstacle = weekdays.length === 0 ? 'Choose a day' : undefined;

  return (
    <Screen
      footer={<EditorFooter form={form} fits={fits} label="Save routine" obstacle={obstacle} />}
    >
      {banNotice && (
        <Banner
          tone="danger"
          icon="pause-circle"
          message={`${banNotice} Until then, a change adds no new dates.`}
        />
      )}
      <KindControl settings={settings} onChange={change} />
      <Section title="Every week on">
        <WeekdayPicker kind={settings.kind} weekdays={weekdays} onToggle={form.toggleWeekday} />
        <FieldNote hint="Dates that are already matched stay as they are." />
        <HowOften settings={settings} weekdayCount={weekdays.length} onChange={change} />
      </Section>
      <SettingsFields form={form} />
      <Button label="Stop this routine" variant="danger" onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title="Stop this routine?"
          message="No new dates will be added. The slots that are already posted stay."
          confirm={{ label: 'Stop repeating', ...stop }}
          destructive
          closeLabel="Keep repeating"
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

export function RoutineScreen({ route }: ScreenProps<'Routine'>) {
  return (
    <LoadedScreen from={useFrozenWhenLeft(useRepeat(route.params.repeatId))} ifGone={IS_STOPPED}>
      {(repeat) => <RoutineForm repeat={repeat} />}
    </LoadedScreen>
  );
}
