import { FieldNote } from '@/components/ui/field-note';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Scope } from '@/core/calls/slots';
import type { Repeat, Slot } from '@/core/model/slot';
import { formatDate } from '@/core/time/format';

const OPTIONS = [
  { value: 'date', label: 'This date' },
  { value: 'series', label: 'All open dates' },
] as const;

type Props = {
  slot: Slot;
  series: { openSlots: Slot[]; repeat: Repeat | undefined };
  scope: Scope;
  onChange: (scope: Scope) => void;
};

/** Chooses between one date and its whole series, and names the dates that are meant. */
export function ScopeControl({ slot, series, scope, onChange }: Props) {
  const openDates = series.openSlots.map(({ date }) => formatDate(date)).join(', ');
  const wholeSeries = series.repeat ? `${openDates} and the routine` : openDates;

  return (
    <Column gap="sm">
      <SegmentedControl label="Dates" options={OPTIONS} value={scope} onChange={onChange} />
      <FieldNote hint={scope === 'series' ? `${wholeSeries}.` : `Only ${formatDate(slot.date)}.`} />
    </Column>
  );
}
