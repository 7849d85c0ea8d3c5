import { xor } from 'es-toolkit';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { firstNamesOf } from '@/core/chat/wording';
import { partnersOf, type Match } from '@/core/model/match';
import type { RatingForm } from '@/domains/ratings/useRatingForm';
import { useAccount } from '@/domains/session/account';

type Props = { match: Match; form: RatingForm; onClose: () => void };

export function MissedMealSheet({ match, form, onClose }: Props) {
  const { userId } = useAccount();
  // Undefined until something is chosen, and empty if nothing was agreed.
  const [absentIds, setAbsentIds] = useState<string[]>();
  const choices = [
    ...partnersOf(match, userId).map(({ id }) => ({
      id,
      label: `${firstNamesOf(match, [id])} didn’t come`,
    })),
    { id: userId, label: 'I couldn’t come' },
  ];

  function toggle(id: string) {
    const ids = xor(absentIds ?? [], [id]);
    setAbsentIds(ids.length > 0 ? ids : undefined);
  }

  return (
    <Sheet title="What happened?" onClose={onClose}>
      <Text variant="callout" tone="muted">
        Nobody in this match sees your answer. If you waited and somebody didn’t come, you are first
        in the queue for your next match.
      </Text>
      <Column gap="sm">
        {choices.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            selected={absentIds?.includes(id) ?? false}
            onPress={() => toggle(id)}
          />
        ))}
        <Chip
          label="We didn’t agree on a plan"
          selected={absentIds?.length === 0}
          onPress={() => setAbsentIds([])}
        />
      </Column>
      <Button
        label="Send answer"
        disabled={!absentIds}
        pending={form.isReporting}
        onPress={() => absentIds && form.reportMissed(absentIds)}
      />
    </Sheet>
  );
}
