import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { tint } from '@/constants/palette';
import { themedStyles } from '@/constants/theme';
import { radius, space } from '@/constants/tokens';
import type { RowOf } from '@/core/chat/rows';

/** The corners on the sender's side are tight, which joins a group's bubbles into one shape. */
const JOINED = 6;

export function Bubble({ row }: { row: RowOf<'incoming' | 'outgoing'> }) {
  const styles = useStyles();
  const isOwn = row.type === 'outgoing';
  return (
    <View style={[styles.bubble, styles[row.type], row.startsGroup && styles.first]}>
      <Text tone={isOwn ? 'onFill' : 'text'} selectable={isOwn}>
        {row.body}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.sheet,
  },
  incoming: {
    borderTopLeftRadius: JOINED,
    borderBottomLeftRadius: JOINED,
    backgroundColor: tint(colors.border, 0.8),
  },
  outgoing: {
    borderTopRightRadius: JOINED,
    borderBottomRightRadius: JOINED,
    backgroundColor: colors.primary,
  },
  first: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
}));
