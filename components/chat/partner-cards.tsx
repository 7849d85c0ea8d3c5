import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { describeTeam } from '@/core/chat/wording';
import { describeReason } from '@/core/matching/wording';
import { partnersOf, type Match } from '@/core/model/match';
import type { Person } from '@/core/model/user';
import { nameKey } from '@/core/text/tidy';

type Props = {
  match: Match;
  userId: string;
  blockedIds: string[];
  onSafety: (partnerId: string) => void;
};

function PartnerCard({
  match,
  userId,
  blockedIds,
  onSafety,
  partner,
}: Props & { partner: Person }) {
  const { title, tags = [] } = match.cards[partner.id] ?? {};
  const role = compact([title, describeTeam(match, partner.id, userId)]).join(' · ');
  const ownTags = match.cards[userId]?.tags.map(nameKey) ?? [];

  return (
    <Card>
      <Row gap="md">
        <Avatar person={partner} size={48} />
        <Column fill>
          <Text variant="label">{partner.displayName}</Text>
          <Text variant="small" tone="muted">
            {role || 'No longer on Noonish'}
          </Text>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Block or report ${partner.displayName}`}
          onPress={() => onSafety(partner.id)}
        />
      </Row>
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Pill
              key={tag}
              label={tag}
              tone={ownTags.includes(nameKey(tag)) ? 'primary' : 'muted'}
            />
          ))}
        </Row>
      )}
      {blockedIds.includes(partner.id) && (
        <Text variant="smallStrong" tone="danger">
          Blocked. Their messages are hidden from you.
        </Text>
      )}
    </Card>
  );
}

/** How a thread opens: why the match came about, and who is in it. */
export function PartnerCards(props: Props) {
  const { match, userId } = props;
  return (
    <Column gap="md">
      <Row style={styles.reason}>
        <Icon name="sparkles" tone="primary" size={14} />
        <Text variant="smallStrong" tone="primary">
          {describeReason(match.reason, match.memberIds.length)}
        </Text>
      </Row>
      {partnersOf(match, userId).map((partner) => (
        <PartnerCard key={partner.id} partner={partner} {...props} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ reason: { justifyContent: 'center' } });
