import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AvatarStack } from '@/components/ui/avatar-stack';
import { KINDS } from '@/components/ui/kinds';
import { Column } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useIs24Hour } from '@/constants/clock';
import { SPRING } from '@/constants/tokens';
import { partnerTeams } from '@/core/chat/wording';
import { describeMeal, describeWhen } from '@/core/matches/wording';
import { describeReason } from '@/core/matching/wording';
import { partnersOf, personIn, type Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

const ENTERING = ZoomIn.springify()
  .damping(SPRING.damping)
  .stiffness(SPRING.stiffness)
  .mass(SPRING.mass);

type Props = { match: Match; userId: string; now: Instant };

export function NewMatch({ match, userId, now }: Props) {
  const people = [personIn(match, userId), ...partnersOf(match, userId)];
  const when = describeWhen(match, { now, is24Hour: useIs24Hour() });

  return (
    <Column gap="md" style={styles.centered}>
      <Animated.View entering={ENTERING}>
        <AvatarStack people={people} size={people.length > 2 ? 64 : 88} />
      </Animated.View>
      <Column gap="xs" style={styles.centered}>
        <Text variant="title" centered>
          {describeMeal(match, userId)}
        </Text>
        <Text variant="callout" tone="muted" centered>
          {`${partnerTeams(match, userId)} · ${describeReason(match.reason, people.length)}`}
        </Text>
      </Column>
      <Pill icon={KINDS[match.kind].icon} tone={match.kind} label={when} />
    </Column>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', maxWidth: '100%' } });
