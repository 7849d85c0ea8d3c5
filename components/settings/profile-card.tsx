import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { User } from '@/core/model/user';

type Props = { member: User; companyName: string | undefined; onEdit: () => void };

export function ProfileCard({ member, companyName, onEdit }: Props) {
  return (
    <Card hero>
      <Row gap="lg" wrap>
        <Avatar person={member} size={64} />
        <Column style={styles.words}>
          <Text variant="title">{member.displayName}</Text>
          <Text variant="callout" tone="muted">
            {compact([member.team, companyName]).join(' · ')}
          </Text>
          <Text variant="small" tone="muted">
            {member.email}
          </Text>
        </Column>
      </Row>
      <Button label="Edit profile" variant="tinted" compact onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { maxWidth: '100%' } });
