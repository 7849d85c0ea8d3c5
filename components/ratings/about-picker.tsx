import { Chip } from '@/components/ui/chip';
import { FieldNote } from '@/components/ui/field-note';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import type { Person } from '@/core/model/user';

type Props = { partners: Person[]; aboutId: string | null; onChange: (id: string | null) => void };

/** Lets a low rating of a group name one member. */
export function AboutPicker({ partners, aboutId, onChange }: Props) {
  return (
    <Section title="Was it about one person?" aside="Optional">
      <Row wrap>
        {partners.map(({ id, displayName }) => (
          <Chip
            key={id}
            label={displayName}
            selected={id === aboutId}
            onPress={() => onChange(id === aboutId ? null : id)}
          />
        ))}
      </Row>
      <FieldNote hint="They won’t be told. Without a name, it counts against nobody." />
    </Section>
  );
}
