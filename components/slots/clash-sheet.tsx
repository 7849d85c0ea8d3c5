import { Button } from '@/components/ui/button';
import { KINDS } from '@/components/ui/kinds';
import { Column } from '@/components/ui/layout';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import type { Slot } from '@/core/model/slot';
import { ALREADY_TAKEN } from '@/core/slots/wording';
import { formatDate } from '@/core/time/format';
import type { CalendarDate } from '@/core/time/types';

type Props = {
  dates: CalendarDate[];
  /** The slots that are in the way, as far as the phone knows them. */
  inTheWay: Slot[];
  /** Missing when skipping would leave no date. */
  onSkip: (() => void) | undefined;
  isSaving: boolean;
  onClose: () => void;
};

export function ClashSheet({ dates, inTheWay, onSkip, isSaving, onClose }: Props) {
  const format = useTimeFormat();
  const describeSlotsOn = (date: CalendarDate) =>
    inTheWay
      .filter((slot) => slot.date === date)
      .map((slot) => `${KINDS[slot.kind].label}, ${format.window(slot)}`)
      .join(' · ');

  return (
    <Sheet title={ALREADY_TAKEN} onClose={onClose}>
      <Text variant="callout" tone="muted">
        Slots can’t overlap, so nothing has been saved yet.
      </Text>
      <RowGroup>
        {dates.map((date) => (
          <InfoRow
            key={date}
            icon="calendar"
            label={formatDate(date)}
            detail={describeSlotsOn(date) || undefined}
          />
        ))}
      </RowGroup>
      <Column gap="sm">
        {onSkip && (
          <Button
            label={dates.length === 1 ? 'Skip this date' : 'Skip these dates'}
            pending={isSaving}
            onPress={onSkip}
          />
        )}
        <Button label="Choose another time" variant="outline" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
