import { FitMeter } from '@/components/slots/fit-meter';
import { Button } from '@/components/ui/button';
import { describeFits } from '@/core/matching/wording';
import { problemWith } from '@/core/slots/draft';
import type { SlotForm } from '@/domains/slots/useEditForm';
import { useFits } from '@/domains/slots/useFits';

type Props = {
  form: SlotForm;
  label: string;
  /** What keeps the form from being saved, besides its settings. */
  obstacle?: string;
};

export function EditorFooter({ form, label, obstacle }: Props) {
  const problem = obstacle ?? problemWith(form.settings);
  const { band, isCounting } = useFits(
    problem ? null : { settings: form.settings, dates: form.dates },
  );
  const withoutCount = isCounting ? 'Checking who fits…' : 'Can’t check who fits just now';

  return (
    <>
      <FitMeter band={band} text={problem ?? (band ? describeFits(band) : withoutCount)} />
      <Button
        label={label}
        disabled={problem !== undefined}
        pending={form.isSaving}
        onPress={form.save}
      />
    </>
  );
}
