import { TARGETS } from '@/components/slots/choices';
import { FitMeter } from '@/components/slots/fit-meter';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { describeDistance } from '@/core/geo/wording';
import { describeFits } from '@/core/matching/wording';
import { problemWith } from '@/core/slots/draft';
import type { SlotForm } from '@/domains/slots/useEditForm';
import type { Fits } from '@/domains/slots/useFits';
import { usePlaceChoice } from '@/domains/slots/usePlaceChoice';

type Props = {
  form: SlotForm;
  fits: Fits;
  label: string;
  /** What keeps the form from being saved, besides its settings. */
  obstacle?: string;
};

export function EditorFooter({ form, fits, label, obstacle }: Props) {
  const { placeId, radiusM, target } = form.settings;
  const { name } = usePlaceChoice(placeId);
  const problem = obstacle ?? problemWith(form.settings);
  const band = problem ? undefined : fits.band;
  const withoutCount = fits.isCounting ? 'Checking who fits…' : 'Can’t check who fits just now';

  return (
    <>
      <Column gap="xs">
        <Text variant="small" tone="muted" centered numberOfLines={1} ellipsizeMode="middle">
          {`${name} · ${describeDistance(radiusM)} · ${TARGETS[target].label}`}
        </Text>
        <FitMeter band={band} text={problem ?? (band ? describeFits(band) : withoutCount)} />
      </Column>
      <Button
        label={label}
        disabled={problem !== undefined}
        pending={form.isSaving}
        onPress={form.save}
      />
    </>
  );
}
