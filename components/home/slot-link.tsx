import { compact } from 'es-toolkit';

import { SLOT_STATES } from '@/components/slots/choices';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { themedStyles } from '@/constants/theme';
import { radius, space, TOUCH_TARGET } from '@/constants/tokens';
import type { Slot } from '@/core/model/slot';
import { formatDate } from '@/core/time/format';

/** A tab beneath the next meal's card, which leads to that meal's slot. */
export function SlotLink({ slot, onPress }: { slot: Slot; onPress: () => void }) {
  const styles = useStyles();
  const window = useTimeFormat().window(slot);
  const state = SLOT_STATES[slot.state];

  return (
    <Touchable
      aria-label={`${state.label} ${slot.kind}, ${formatDate(slot.date)}, ${window}`}
      onPress={onPress}
      style={styles.tab}
    >
      <Row>
        <Text variant="small" tone="muted" style={styles.words}>
          {compact([`Slot ${window}`, slot.place?.name]).join(' · ')}
        </Text>
        <Pill {...state} />
        <Icon name="chevron-forward" tone="muted" size={16} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { flex: 1 },
  tab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginHorizontal: space.gutter,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
