import { InfoRow, RowGroup } from '@/components/ui/rows';

export function LocationPromises() {
  return (
    <RowGroup>
      <InfoRow
        icon="eye-off"
        tone="coffee"
        label="Nobody sees your location"
        detail="Not your matches, nor your company."
      />
      <InfoRow
        icon="moon"
        tone="lunch"
        label="Never in the background"
        detail="Noonish only looks while it’s open."
      />
    </RowGroup>
  );
}
