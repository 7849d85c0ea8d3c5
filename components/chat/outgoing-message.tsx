import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { space } from '@/constants/tokens';
import type { RowOf } from '@/core/chat/rows';

import { Bubble } from './bubble';
import { useClockTime } from './useClockTime';

type Props = { row: RowOf<'outgoing'>; onRetry?: () => void; onDiscard: () => void };

const MARKS = {
  sending: { label: 'Sending', icon: 'time-outline', tone: 'muted' },
  sent: { label: 'Sent', icon: 'checkmark', tone: 'muted' },
  failed: { label: 'Not sent', icon: 'alert-circle', tone: 'danger' },
} as const;

export function OutgoingMessage({ row, onRetry, onDiscard }: Props) {
  const time = useClockTime(row.at);
  const { label, icon, tone } = MARKS[row.status];
  const hasFailed = row.status === 'failed';
  useAnnouncement(hasFailed ? 'A message was not sent.' : undefined);

  return (
    <Column gap="xs" style={styles.message}>
      <Bubble row={row} />
      {row.endsGroup && (
        <Row gap="xs" style={styles.mark}>
          <Text variant="small" tone={tone}>
            {`${time} · ${label}`}
          </Text>
          <Icon name={icon} tone={tone} size={14} />
        </Row>
      )}
      {hasFailed && (
        <Row wrap style={styles.choices}>
          <Button label="Delete" variant="outline" compact onPress={onDiscard} />
          {onRetry && (
            <Button label="Retry" icon="refresh" variant="tinted" compact onPress={onRetry} />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', paddingLeft: space.huge },
  mark: { marginRight: space.xs },
  choices: { justifyContent: 'flex-end' },
});
