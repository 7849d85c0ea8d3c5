import { KINDS } from '@/components/ui/kinds';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { kindSchema, type SlotSettings } from '@/core/model/slot';
import { changeOfKind } from '@/core/slots/draft';

const OPTIONS = kindSchema.options.map((kind) => ({ ...KINDS[kind], value: kind, tone: kind }));

type Props = { settings: SlotSettings; onChange: (change: Partial<SlotSettings>) => void };

export function KindControl({ settings, onChange }: Props) {
  return (
    <SegmentedControl
      label="Kind"
      options={OPTIONS}
      value={settings.kind}
      onChange={(kind) => onChange(changeOfKind(settings, kind))}
    />
  );
}
