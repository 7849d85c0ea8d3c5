import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { themedStyles } from '@/constants/theme';
import { radius, space, SPRING } from '@/constants/tokens';

import { SIDE_TONES } from './gameLook';

/** Starts level, and tips towards the side with more picks. There must be at least one. */
export function SplitBar({ onA, onB }: { onA: number; onB: number }) {
  const styles = useStyles();
  const share = useSharedValue(0.5);
  const tipped = useAnimatedStyle(() => ({ width: `${clamp(share.get(), 0, 1) * 100}%` }));
  useEffect(() => share.set(withSpring(onA / (onA + onB), SPRING)), [share, onA, onB]);

  return (
    <View aria-hidden style={styles.bar}>
      <Animated.View style={[styles.sideA, tipped]} />
      {[onA, onB].map((count, index) => (
        <Text
          key={index}
          variant="label"
          tone="onFill"
          allowFontScaling={false}
          style={styles.share}
        >
          {count > 0 && `${Math.round((count * 100) / (onA + onB))}%`}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: radius.field,
    backgroundColor: colors[SIDE_TONES.B],
    overflow: 'hidden',
  },
  sideA: { position: 'absolute', height: '100%', backgroundColor: colors[SIDE_TONES.A] },
  share: { padding: space.md },
}));
