import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';

type Props = { title: string; aside?: string; children: ReactNode };

export function Section({ title, aside, children }: Props) {
  return (
    <Column gap="sm">
      <Row wrap style={styles.header}>
        <Text variant="eyebrow" tone="muted" role="heading">
          {title}
        </Text>
        {aside && (
          <Text variant="smallStrong" tone="muted">
            {aside}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
