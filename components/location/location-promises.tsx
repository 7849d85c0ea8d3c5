import { InfoRow, RowGroup } from '@/components/ui/rows';

export function LocationPromises() {
  return (
    <RowGroup>
      <InfoRow
        icon="eye-off"
        tone="coffee"
        label="Nobody sees your spot"
        detail="Not your matches, and not your company’s admins."
      />
      <InfoRow
        icon="moon"
        tone="lunch"
        label="Never in the background"
        detail="Your phone is only asked while Noonish is open."
      />
    </RowGroup>
  );
}
