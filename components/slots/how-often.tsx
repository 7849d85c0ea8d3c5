import { ChoiceRow, type Choice } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/rows';
import { WEEKLY_LIMITS, type SlotSettings } from '@/core/model/slot';
import { describeWeeklyLimit } from '@/core/slots/wording';

type Props = {
  settings: SlotSettings;
  weekdayCount: number;
  onChange: (change: Partial<SlotSettings>) => void;
};

/** It shows only with several weekdays, and offers only the limits that would change anything. */
export function HowOften({ settings: { perWeek }, weekdayCount, onChange }: Props) {
  const limits = WEEKLY_LIMITS.filter((limit) => limit < weekdayCount || limit === perWeek);
  if (limits.length === 0) return null;

  const options: Choice<number | null>[] = [
    { value: null, label: 'Every chosen day', icon: 'calendar' },
    ...limits.map((limit) => ({
      value: limit,
      label: describeWeeklyLimit(limit),
      detail: 'Then that week’s other slots rest.',
      icon: 'calendar-number' as const,
    })),
  ];

  return (
    <RowGroup>
      <ChoiceRow
        label="How often"
        options={options}
        value={perWeek}
        onChange={(limit) => onChange({ perWeek: limit })}
      />
    </RowGroup>
  );
}
