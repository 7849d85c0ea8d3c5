import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { describeReason } from '@/core/matching/wording';
import { partnersOf, type Match } from '@/core/model/match';

import { PartnerDetails, PartnerPortrait } from './partner-details';

type Props = {
  match: Match;
  userId: string;
  blockedIds: string[];
  onOpen: (partnerId: string) => void;
};

/** How a thread opens: why the match came about, and who is in it. */
export function PartnerCards({ match, userId, blockedIds, onOpen }: Props) {
  const partners = partnersOf(match, userId);
  return (
    <Column gap="md">
      <Row style={styles.reason}>
        <Icon name="sparkles" tone="primary" size={14} />
        <Text variant="smallStrong" tone="primary">
          {describeReason(match.reason, match.memberIds.length)}
        </Text>
      </Row>
      {partners.map((partner) => (
        <Card key={partner.id} hero={partners.length === 1} onPress={() => onOpen(partner.id)}>
          {partners.length === 1 ? (
            <PartnerPortrait match={match} userId={userId} partner={partner} size={96} />
          ) : (
            <Row gap="md">
              <Avatar person={partner} size={56} />
              <Column fill>
                <PartnerDetails match={match} userId={userId} partner={partner} />
              </Column>
            </Row>
          )}
          {blockedIds.includes(partner.id) && (
            <Text variant="smallStrong" tone="danger" centered>
              Blocked. Their messages are hidden from you.
            </Text>
          )}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ reason: { justifyContent: 'center' } });
