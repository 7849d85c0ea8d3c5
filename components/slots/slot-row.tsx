import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '@/components/ui/avatar-stack';
import { IconBadge } from '@/components/ui/icon-badge';
import { KINDS } from '@/components/ui/kinds';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { space } from '@/constants/tokens';
import type { Slot } from '@/core/model/slot';
import type { Person } from '@/core/model/user';
import { formatDate } from '@/core/time/format';

import { SLOT_STATES } from './choices';

type Props = {
  slot: Slot;
  summary: string;
  progress?: string;
  partners?: Person[];
  onPress: () => void;
};

export function SlotRow({ slot, summary, progress, partners, onPress }: Props) {
  const window = useTimeFormat().window(slot);
  const state = SLOT_STATES[slot.state];

  return (
    <Touchable
      aria-label={`${state.label} ${slot.kind}, ${formatDate(slot.date)}, ${window}. ${compact([summary, progress]).join('. ')}`}
      onPress={onPress}
    >
      <Row gap="md" style={styles.row}>
        {partners ? (
          <AvatarStack people={partners} size={partners.length > 1 ? 22 : 36} />
        ) : (
          <IconBadge icon={KINDS[slot.kind].icon} tone={slot.kind} />
        )}
        <Column fill>
          <Row wrap gap="xs" style={styles.headline}>
            <Text variant="label">{window}</Text>
            <Pill {...state} />
          </Row>
          <Text variant="small">{summary}</Text>
          {progress && (
            <Text variant="small" tone="muted">
              {progress}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  headline: { justifyContent: 'space-between' },
});
