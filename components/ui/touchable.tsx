import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { opacity, SPRING } from '@/constants/tokens';

import { playHaptic } from './haptics';
import { useInputListener } from './inputListener';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of all that can be tapped: it dips and gives a light haptic. */
export function Touchable({ onPress, style, ...props }: Props) {
  const noteInput = useInputListener();
  const pressed = useSharedValue(0);
  const restingOpacity = props.disabled ? opacity.disabled : 1;
  const feedback = useAnimatedStyle(() => ({
    opacity: interpolate(pressed.get(), [0, 1], [restingOpacity, opacity.pressed], 'clamp'),
    transform: [{ scale: interpolate(pressed.get(), [0, 1], [1, 0.98]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressed.set(1)}
      onPressOut={() => pressed.set(withSpring(0, SPRING))}
      onPress={() => {
        playHaptic('tap');
        noteInput();
        onPress();
      }}
      style={[style, feedback]}
      {...props}
    />
  );
}
