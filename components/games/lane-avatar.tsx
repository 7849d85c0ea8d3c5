import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { tint } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import type { Person } from '@/core/model/user';

import { laneTone } from './gameLook';

const RING = 2;

type Props = { lane: number; person: Person | undefined; size: number };

/** A member in the colour of their lane, or an empty seat where the lane is free. */
export function LaneAvatar({ lane, person, size }: Props) {
  const styles = useStyles();
  const tone = laneTone(lane);
  const borderColor = useColors()[tone];

  return (
    <View
      style={[styles.ring, { width: size, height: size }, person ? { borderColor } : styles.free]}
    >
      {person && <Avatar person={person} tone={tone} size={size - 2 * RING} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: { borderRadius: radius.pill, borderWidth: RING, backgroundColor: colors.card },
  free: { borderStyle: 'dashed', borderColor: tint(colors.muted, 0.5) },
}));
