import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { playHaptic } from '@/components/ui/haptics';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { opacity, space } from '@/constants/tokens';
import type { RowOf } from '@/core/chat/rows';
import type { Person } from '@/core/model/user';

import { Bubble } from './bubble';
import { useClockTime } from './useClockTime';

type Props = {
  row: RowOf<'incoming'>;
  sender: Person;
  showsName: boolean;
  onOptions: () => void;
};

const AVATAR_SIZE = 32;
const ACTIONS = [{ name: 'options', label: 'Copy, block or report' }];

export function IncomingMessage({ row, sender, showsName, onOptions }: Props) {
  const time = useClockTime(row.at);

  return (
    <Column gap="xs" style={styles.message}>
      {showsName && row.startsGroup && (
        <Text variant="smallStrong" tone="muted" numberOfLines={1} style={styles.note}>
          {sender.displayName}
        </Text>
      )}
      <Row style={styles.line}>
        <View style={styles.avatar}>
          {row.endsGroup && <Avatar person={sender} size={AVATAR_SIZE} />}
        </View>
        <Pressable
          aria-label={`${sender.displayName}: ${row.body}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onOptions}
          onLongPress={() => {
            playHaptic('thud');
            onOptions();
          }}
          style={({ pressed }) => [styles.bubble, pressed && styles.pressed]}
        >
          <Bubble row={row} />
        </Pressable>
      </Row>
      {row.endsGroup && (
        <Text variant="small" tone="muted" style={styles.note}>
          {time}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingRight: space.xxl },
  line: { alignItems: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
  note: { marginLeft: AVATAR_SIZE + space.md },
});
