import { StyleSheet } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { KINDS } from '@/components/ui/kinds';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { space } from '@/constants/tokens';
import type { Slot } from '@/core/model/slot';
import { formatDate } from '@/core/time/format';

import { SLOT_STATES } from './choices';

type Props = { slot: Slot; detail: string; onPress: () => void };

export function SlotRow({ slot, detail, onPress }: Props) {
  const window = useTimeFormat().window(slot);
  const state = SLOT_STATES[slot.state];

  return (
    <Touchable
      aria-label={`${state.label} ${slot.kind}, ${formatDate(slot.date)}, ${window}. ${detail}`}
      onPress={onPress}
    >
      <Row gap="md" style={styles.row}>
        <IconBadge icon={KINDS[slot.kind].icon} tone={slot.kind} />
        <Column fill>
          <Row wrap gap="xs" style={styles.headline}>
            <Text variant="label">{window}</Text>
            <Pill {...state} />
          </Row>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  headline: { justifyContent: 'space-between' },
});
