import { InfoRow, RowGroup } from '@/components/ui/rows';

export function BlockEffects() {
  return (
    <RowGroup>
      <InfoRow
        icon="people"
        label="You won’t be matched again"
        detail="Any upcoming match that you share is cancelled."
      />
      <InfoRow
        icon="eye-off"
        label="Their messages are hidden"
        detail="Only for you, in every chat."
      />
      <InfoRow
        icon="lock-closed"
        label="They aren’t told"
        detail="You can unblock them in Settings."
      />
    </RowGroup>
  );
}
