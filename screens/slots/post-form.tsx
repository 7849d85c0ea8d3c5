import { KindControl } from '@/components/slots/kind-control';
import { Banner } from '@/components/ui/banner';
import { SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { WEEKDAYS } from '@/core/model/slot';
import { datesAhead } from '@/core/slots/dates';
import { countOf } from '@/core/text/countOf';
import { useBanNotice } from '@/domains/slots/useAvailability';
import { useFits } from '@/domains/slots/useFits';
import { usePostForm, type PostDraft } from '@/domains/slots/usePostForm';

import { DaysField } from './days-field';
import { EditorFooter } from './editor-footer';
import { SettingsFields } from './settings-fields';

type Props = { preset: Partial<PostDraft>; onSaved: () => void };

export function PostForm({ preset, onSaved }: Props) {
  const form = usePostForm(preset, onSaved);
  const banNotice = useBanNotice();
  const { settings, dates, change } = form;
  const otherDates = datesAhead(WEEKDAYS, settings.startTime, form.clock);
  const fits = useFits({ settings, dates, otherDates });

  function obstacle() {
    if (banNotice) return 'Posting is paused for now';
    if (form.selection.weekdays.length === 0) return 'Choose a day';
    return dates.length === 0 ? 'Choose a date on which you’re at work' : undefined;
  }
  const label = dates.length === 0 ? 'Post slots' : `Post ${countOf(dates.length, 'slot')}`;

  return (
    <Screen footer={<EditorFooter form={form} fits={fits} label={label} obstacle={obstacle()} />}>
      {banNotice && <Banner tone="danger" icon="pause-circle" message={banNotice} />}
      <KindControl settings={settings} onChange={change} />
      <DaysField form={form} demand={fits.days} />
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
