import { uniq } from 'es-toolkit';

import { HowOften } from '@/components/slots/how-often';
import { KindControl } from '@/components/slots/kind-control';
import { ScopeControl } from '@/components/slots/scope-control';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Slot } from '@/core/model/slot';
import { weekdayOf } from '@/core/slots/dates';
import { formatDate } from '@/core/time/format';
import { useEditForm } from '@/domains/slots/useEditForm';
import { useFits } from '@/domains/slots/useFits';

import { EditorFooter } from './editor-footer';
import { SettingsFields } from './settings-fields';

export function EditForm({ slot, onSaved }: { slot: Slot; onSaved: () => void }) {
  const form = useEditForm(slot, onSaved);
  const { settings, dates } = form;
  const fits = useFits({ settings, dates });

  return (
    <Screen footer={<EditorFooter form={form} fits={fits} label="Save changes" />}>
      <KindControl settings={settings} onChange={form.change} />
      <Section title="Date">
        {form.series.hasMore ? (
          <ScopeControl
            slot={slot}
            series={form.series}
            scope={form.scope}
            onChange={form.setScope}
          />
        ) : (
          <Text variant="title">{formatDate(slot.date)}</Text>
        )}
        {form.scope === 'series' && (
          <HowOften
            settings={settings}
            weekdayCount={uniq(dates.map(weekdayOf)).length}
            onChange={form.change}
          />
        )}
      </Section>
      <SettingsFields form={form} />
    </Screen>
  );
}
