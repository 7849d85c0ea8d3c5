import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { descentsOf } from '@/core/games/ladder';
import type { Ladder } from '@/core/model/games';
import type { Person } from '@/core/model/user';

import { laneTone } from './gameLook';
import { LaneAvatar } from './lane-avatar';

type Props = { ladder: Ladder; players: Person[] };

/** Who got which role. */
export function LadderOutcome({ ladder, players }: Props) {
  return descentsOf(ladder).map(({ start, role }) => {
    const person = players[start];
    const name = person?.displayName ?? 'Nobody';
    return (
      <Row key={start} gap="md" accessible aria-label={`${name}: ${role}`}>
        <LaneAvatar lane={start} person={person} size={40} />
        <Column fill>
          <Text variant="small" tone="muted">
            {name}
          </Text>
          <Text variant="label" tone={person ? laneTone(start) : 'muted'}>
            {role}
          </Text>
        </Column>
      </Row>
    );
  });
}
