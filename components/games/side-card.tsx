import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { tint } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { radius, space, SPRING } from '@/constants/tokens';
import type { Side } from '@/core/model/games';

import { SIDE_TONES } from './gameLook';

type Props = { side: Side; option: string; picked: Side | undefined; onPick: (side: Side) => void };

/** One of the two choices. Once either is picked, neither can be tapped. */
export function SideCard({ side, option, picked, onPick }: Props) {
  const isPicked = picked === side;
  const isPassedOver = picked !== undefined && !isPicked;
  const tone = isPassedOver ? 'muted' : SIDE_TONES[side];
  const color = useColors()[tone];
  const recede = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPassedOver ? 0.94 : 1, SPRING) }],
  }));

  const card = {
    role: 'radio' as const,
    'aria-label': option,
    'aria-checked': isPicked,
    style: [
      styles.card,
      { backgroundColor: isPicked ? color : tint(color), borderColor: tint(color, 0.28) },
    ],
  };
  const label = (
    <Text variant="title" tone={isPicked ? 'onFill' : tone} centered>
      {option}
    </Text>
  );

  return (
    <Animated.View style={[styles.half, recede]}>
      {picked ? (
        <View {...card} accessible aria-disabled>
          {isPicked && <Icon name="checkmark-circle" size={28} tone="onFill" />}
          {label}
        </View>
      ) : (
        <Touchable {...card} onPress={() => onPick(side)}>
          {label}
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xl,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
});
