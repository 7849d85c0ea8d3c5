import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';

export function DeletionEffects({ erasesMessages }: { erasesMessages: boolean }) {
  return (
    <>
      <Section title="What is deleted">
        <RowGroup>
          <InfoRow
            icon="person"
            tone="danger"
            label="Your email, profile and location"
            detail="Also your photo, blocks and rating notes."
          />
          <InfoRow
            icon="calendar"
            tone="danger"
            label="Your slots and upcoming matches"
            detail="The others get their slots back."
          />
        </RowGroup>
      </Section>
      <Section title="What stays, without your name">
        <RowGroup>
          <InfoRow
            icon="chatbubbles"
            tone="muted"
            label={erasesMessages ? 'Your proposals and games' : 'Your messages'}
            detail="Shown as from “Former member”."
          />
          <InfoRow
            icon="shield-checkmark"
            tone="muted"
            label="Stars and reports"
            detail="Any ban, removal or block on you still applies if you come back."
          />
        </RowGroup>
      </Section>
    </>
  );
}
