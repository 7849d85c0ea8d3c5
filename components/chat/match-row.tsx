import { View } from 'react-native';

import { AvatarStack } from '@/components/ui/avatar-stack';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { KINDS } from '@/components/ui/kinds';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { themedStyles } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import { describeState, partnerNames, partnerTeams, previewOf } from '@/core/chat/wording';
import { partnersOf, type Match } from '@/core/model/match';
import { formatDay } from '@/core/time/format';
import type { Instant } from '@/core/time/types';

type Props = {
  match: Match;
  userId: string;
  blockedIds: string[];
  now: Instant;
  isUnread: boolean;
  onPress: () => void;
};

export function MatchRow({ match, userId, blockedIds, now, isUnread, onPress }: Props) {
  const styles = useStyles();
  const format = useTimeFormat();
  const partners = partnersOf(match, userId);
  const teams = partnerTeams(match, userId);
  const { label, icon } = KINDS[match.kind];
  const time = match.meetTime ? `, ${format.time(match.meetTime)}` : '';

  return (
    <Card onPress={onPress}>
      <Row wrap style={styles.top}>
        <Row style={styles.when}>
          <Icon name={icon} tone={match.kind} size={16} />
          <Text variant="smallStrong" tone={match.kind}>
            {`${label} · ${formatDay(match.date, now)}${time}`}
          </Text>
        </Row>
        <Pill {...describeState(match, now)} />
      </Row>
      <Row gap="md">
        <AvatarStack people={partners} size={partners.length > 1 ? 32 : 48} />
        <Column fill>
          <Text variant="label" numberOfLines={2}>
            {partnerNames(match, userId)}
          </Text>
          {teams !== '' && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {teams}
            </Text>
          )}
          <Text
            variant={isUnread ? 'calloutStrong' : 'callout'}
            tone={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {previewOf(match, userId, blockedIds)}
          </Text>
        </Column>
        {isUnread && <View role="img" aria-label="Unread" style={styles.dot} />}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { justifyContent: 'space-between' },
  when: { flexShrink: 1 },
  preview: { marginTop: 2 },
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
