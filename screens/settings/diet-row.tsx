import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DIETS, type Diet } from '@/core/model/diet';
import { DIET_NAMES } from '@/core/venues/wording';
import { useMember } from '@/domains/session/member';
import { useSavePreferences } from '@/domains/settings/useSavePreferences';

const nameOf = (diet: Diet | null) => (diet ? DIET_NAMES[diet] : 'No special diet');

export function DietRow() {
  const member = useMember();
  const [isOpen, setOpen] = useState(false);
  const save = useSavePreferences(() => setOpen(false));

  return (
    <>
      <LinkRow
        icon="leaf"
        tone="success"
        label="Diet"
        detail={nameOf(member.diet)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your diet" onClose={() => setOpen(false)}>
          <Text variant="callout" tone="muted">
            Places that serve it come first in your own suggestions. Nobody else sees your choice.
          </Text>
          <Row wrap>
            {[null, ...DIETS].map((diet) => (
              <Chip
                key={nameOf(diet)}
                label={nameOf(diet)}
                selected={diet === member.diet}
                onPress={() => save.run({ diet })}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
