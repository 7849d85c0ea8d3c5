import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import type { Person } from '@/core/model/user';

type Props = { person: Person; detail: string; children?: ReactNode };

/** Somebody in a list. Its children stand at its end, or beneath where the row is too narrow. */
export function PersonRow({ person, detail, children }: Props) {
  return (
    <Row gap="md" wrap style={styles.row}>
      <Avatar person={person} />
      <Column style={styles.words}>
        <Text variant="calloutStrong">{person.displayName}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
