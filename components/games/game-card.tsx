import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

import { GAMES } from './gameLook';

type Props = { game: keyof typeof GAMES; title: string; aside?: ReactNode; children: ReactNode };

/** A game's card in the chat. */
export function GameCard({ game, title, aside, children }: Props) {
  return (
    <Card>
      <Row wrap style={styles.header}>
        <Row gap="md" style={styles.shrinks}>
          <IconBadge icon={GAMES[game].icon} />
          <Column style={styles.shrinks}>
            <Text variant="eyebrow" tone="primary">
              {GAMES[game].label}
            </Text>
            <Text variant="heading">{title}</Text>
          </Column>
        </Row>
        {aside}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
});
