import { KindControl } from '@/components/slots/kind-control';
import { WeekdayPicker } from '@/components/slots/weekday-picker';
import { Banner } from '@/components/ui/banner';
import { FieldNote } from '@/components/ui/field-note';
import { SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { Slot } from '@/core/model/slot';
import { describeAway } from '@/core/slots/wording';
import { countOf } from '@/core/text/countOf';
import { usePostForm } from '@/domains/slots/usePostForm';
import { useAway, useBanNotice } from '@/domains/slots/useAvailability';

import { EditorFooter } from './editor-footer';
import { SettingsFields } from './settings-fields';

type Props = { original: Slot | null; onSaved: () => void };

export function PostForm({ original, onSaved }: Props) {
  const form = usePostForm(original, onSaved);
  const banNotice = useBanNotice();
  const away = useAway();
  const { settings, weekdays, dates, change } = form;

  function obstacle() {
    if (banNotice) return 'Posting is paused for now';
    if (weekdays.length === 0) return 'Choose a day to see who fits';
    return dates.length === 0 ? 'You’re away on those dates' : undefined;
  }
  const label = dates.length === 0 ? 'Post slots' : `Post ${countOf(dates.length, 'slot')}`;

  return (
    <Screen footer={<EditorFooter form={form} label={label} obstacle={obstacle()} />}>
      {banNotice && <Banner tone="danger" icon="pause-circle" message={banNotice} />}
      <KindControl settings={settings} onChange={change} />
      <Section title="Days" aside="Next 14 days">
        <WeekdayPicker
          weekdays={weekdays}
          onChange={(weekdays) => change({ weekdays })}
          settings={settings}
          clock={form.clock}
          away={away}
        />
        {away && <FieldNote hint={`You’re away ${describeAway(away)}.`} />}
      </Section>
      <SettingsFields
        form={form}
        repeatSwitch={
          <SwitchRow
            icon="repeat"
            label="Repeat every week"
            detail="Keeps the next 14 days filled."
            value={form.repeats}
            onChange={(repeats) => change({ repeats })}
          />
        }
      />
    </Screen>
  );
}
