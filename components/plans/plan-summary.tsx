import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { KINDS } from '@/components/ui/kinds';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { space } from '@/constants/tokens';
import { describeState } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { formatDay } from '@/core/time/format';
import type { Instant } from '@/core/time/types';

type Props = { match: Match; now: Instant; isOpen?: boolean };

/** The plan in one line. With `isOpen` it heads something that folds. */
export function PlanSummary({ match, now, isOpen }: Props) {
  const format = useTimeFormat();
  const time = match.meetTime ? format.time(match.meetTime) : format.window(match.window);

  return (
    <Row style={styles.line}>
      <Icon name={KINDS[match.kind].icon} tone={match.kind} size={18} />
      <Text variant="calloutStrong" numberOfLines={isOpen ? 2 : 1} style={styles.words}>
        {compact([formatDay(match.date, now), time, !isOpen && match.venueName]).join(' · ')}
      </Text>
      <Pill {...describeState(match, now)} />
      {isOpen !== undefined && (
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: space.huge, paddingHorizontal: space.gutter },
  words: { flex: 1 },
});
