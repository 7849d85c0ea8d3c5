import { FieldNote } from '@/components/ui/field-note';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Touchable } from '@/components/ui/touchable';
import { REASON_LABELS, reportReasonSchema, type ReportReason } from '@/core/safety/report';

type Props = {
  value: ReportReason | undefined;
  error: string | undefined;
  onChange: (reason: ReportReason) => void;
};

export function ReasonPicker({ value, error, onChange }: Props) {
  return (
    <Column gap="sm" role="radiogroup" aria-label="What happened">
      <FieldNote error={error} />
      <RowGroup>
        {reportReasonSchema.options.map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            aria-label={REASON_LABELS[reason]}
            aria-checked={reason === value}
            onPress={() => onChange(reason)}
          >
            <InfoRow label={REASON_LABELS[reason]}>
              {reason === value ? (
                <Icon name="checkmark-circle" tone="primary" size={24} />
              ) : (
                <Icon name="ellipse-outline" tone="muted" size={24} />
              )}
            </InfoRow>
          </Touchable>
        ))}
      </RowGroup>
    </Column>
  );
}
