import { ChoiceRow, type Choice } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/rows';
import { GROUP_SIZES, type SlotSettings } from '@/core/model/slot';

type Props = { settings: SlotSettings; onChange: (change: Partial<SlotSettings>) => void };

/** It shows only for a group of three or four. */
export function SmallestGroup({ settings: { groupSize, smallestGroup }, onChange }: Props) {
  const smaller = GROUP_SIZES.filter((size) => size < groupSize).reverse();
  if (smaller.length === 0) return null;

  const options: Choice<number | null>[] = [
    { value: null, label: `Only a group of ${groupSize}`, icon: 'people' },
    ...smaller.map((size) => ({
      value: size,
      label: `${size} or more people`,
      detail: `If no group of ${groupSize} is found by the afternoon before.`,
      icon: 'people-outline' as const,
    })),
  ];

  return (
    <RowGroup>
      <ChoiceRow
        label="Smallest group"
        options={options}
        value={smaller.find((size) => size === smallestGroup) ?? null}
        onChange={(size) => onChange({ smallestGroup: size })}
      />
    </RowGroup>
  );
}
