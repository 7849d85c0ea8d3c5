import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { tint, type Tone } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { radius, space, SPRING } from '@/constants/tokens';

type Props = {
  role: string;
  isUncovered: boolean;
  /** The colour of whoever gets the role. Without one it goes to nobody. */
  tone: Tone | undefined;
};

/** The foot of a lane, which springs open when somebody reaches it. */
export function RoleTile({ role, isUncovered, tone }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const pop = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isUncovered ? 1 : 0.85, SPRING) }],
  }));

  return (
    <Animated.View
      style={[styles.tile, isUncovered && tone && { backgroundColor: colors[tone] }, pop]}
    >
      {isUncovered ? (
        <Text
          variant="smallStrong"
          tone={tone ? 'onFill' : 'muted'}
          numberOfLines={3}
          allowFontScaling={false}
          centered
        >
          {role}
        </Text>
      ) : (
        <Icon name="help" size={28} tone="muted" />
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.xs / 2,
    paddingHorizontal: space.xs,
    paddingTop: space.md,
    borderRadius: radius.card,
    backgroundColor: tint(colors.muted),
    transformOrigin: 'top',
  },
}));
