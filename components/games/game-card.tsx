import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

import { GAMES } from './gameLook';

type Props = { game: keyof typeof GAMES; title: string; aside?: ReactNode; children: ReactNode };

/** A game as it stands in the chat. */
export function GameCard({ game, title, aside, children }: Props) {
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={GAMES[game].icon} />
        <Column fill>
          <Text variant="eyebrow" tone="primary">
            {GAMES[game].label}
          </Text>
          <Text variant="heading">{title}</Text>
        </Column>
        {aside}
      </Row>
      {children}
    </Card>
  );
}
