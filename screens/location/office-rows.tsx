import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import type { Office } from '@/core/model/company';
import { useSaveLocation } from '@/domains/location/useOwnLocation';
import { useMember } from '@/domains/session/member';

function OfficeRow({ office }: { office: Office }) {
  const { lat, lng, locationSource } = useMember();
  const save = useSaveLocation();
  const isPinned = locationSource === 'manual' && lat === office.lat && lng === office.lng;

  return (
    <InfoRow icon="business" label={office.name}>
      {isPinned ? (
        <Pill label="Pinned" tone="success" />
      ) : (
        <Button
          label="Pin"
          spokenLabel={`Pin ${office.name}`}
          variant="tinted"
          compact
          pending={save.isPending}
          onPress={() => save.run({ position: office, source: 'manual' })}
        />
      )}
    </InfoRow>
  );
}

/** The company's named offices, each pinned in one tap. */
export function OfficeRows({ offices }: { offices: Office[] }) {
  return (
    <Section title="Your company’s offices">
      <RowGroup>
        {offices.map((office) => (
          <OfficeRow key={office.id} office={office} />
        ))}
      </RowGroup>
    </Section>
  );
}
