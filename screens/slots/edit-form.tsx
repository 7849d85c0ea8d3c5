import { KindControl } from '@/components/slots/kind-control';
import { ScopeControl } from '@/components/slots/scope-control';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Slot } from '@/core/model/slot';
import { formatDate } from '@/core/time/format';
import { useEditForm } from '@/domains/slots/useEditForm';

import { EditorFooter } from './editor-footer';
import { SettingsFields } from './settings-fields';

export function EditForm({ slot, onSaved }: { slot: Slot; onSaved: () => void }) {
  const form = useEditForm(slot, onSaved);

  return (
    <Screen footer={<EditorFooter form={form} label="Save changes" />}>
      <KindControl settings={form.settings} onChange={form.change} />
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
      </Section>
      <SettingsFields form={form} />
    </Screen>
  );
}
