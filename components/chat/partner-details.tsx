import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { describeTeam } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import type { Person } from '@/core/model/user';
import { nameKey } from '@/core/text/tidy';

type Props = { match: Match; userId: string; partner: Person };

/** A partner's name, work and interests. Those that the reader shares are coloured. */
export function PartnerDetails({
  match,
  userId,
  partner,
  centered,
}: Props & { centered?: boolean }) {
  const { title, tags = [] } = match.cards[partner.id] ?? {};
  const work = compact([title, describeTeam(match, partner.id, userId)]).join(' · ');
  const ownTags = match.cards[userId]?.tags.map(nameKey) ?? [];

  return (
    <Column gap="sm">
      <Column>
        <Text variant={centered ? 'title' : 'label'} centered={centered}>
          {partner.displayName}
        </Text>
        <Text variant={centered ? 'callout' : 'small'} tone="muted" centered={centered}>
          {work || 'No longer on Noonish'}
        </Text>
      </Column>
      {tags.length > 0 && (
        <Row wrap gap="xs" style={centered && styles.centered}>
          {tags.map((tag) => (
            <Pill
              key={tag}
              label={tag}
              tone={ownTags.includes(nameKey(tag)) ? 'primary' : 'muted'}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function PartnerPortrait({ size, ...props }: Props & { size: number }) {
  return (
    <Column gap="md">
      <Row style={styles.centered}>
        <Avatar person={props.partner} size={size} />
      </Row>
      <PartnerDetails {...props} centered />
    </Column>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
