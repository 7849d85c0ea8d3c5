import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { KINDS } from '@/components/ui/kinds';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { space } from '@/constants/tokens';
import { describeState } from '@/core/chat/wording';
import type { Match } from '@/core/model/match';
import { formatDay } from '@/core/time/format';
import type { Instant } from '@/core/time/types';

type Props = { match: Match; now: Instant; details?: 'open' | 'folded' };

const ICON_SIZE = 18;
const CHEVRONS = { open: 'chevron-up', folded: 'chevron-down' } as const;

/** The plan in a line, above its details if it has any. */
export function PlanSummary({ match, now, details }: Props) {
  const format = useTimeFormat();
  const time = match.meetTime ? format.time(match.meetTime) : format.window(match.window);

  return (
    <Column style={styles.summary}>
      <Row>
        <Icon name={KINDS[match.kind].icon} tone={match.kind} size={ICON_SIZE} />
        <Row fill wrap style={styles.when}>
          <Text variant="calloutStrong">{`${formatDay(match.date, now)} · ${time}`}</Text>
          <Pill {...describeState(match, now)} />
        </Row>
        {details && <Icon name={CHEVRONS[details]} tone="muted" size={ICON_SIZE} />}
      </Row>
      {match.venueName && details !== 'open' && (
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.place}>
          {match.venueName}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: space.huge,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  when: { justifyContent: 'space-between' },
  place: { marginLeft: ICON_SIZE + space.sm },
});
