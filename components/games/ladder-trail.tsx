import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/haptics';
import type { Waypoint } from '@/core/games/ladderLayout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const PAUSE_MS = 450;
const DESCENT = { duration: 2000, easing: Easing.inOut(Easing.sin) };

export type TrailState = 'waiting' | 'running' | 'arrived';

type Props = {
  way: Waypoint[];
  color: string;
  state: TrailState;
  onArrive: () => void;
  /** Travels at the tip of the trail. */
  children: ReactNode;
};

/** One way down the ladder. It draws itself, with a tick at each corner and a thud at the foot. */
export function LadderTrail({ way, color, state, onArrive, children }: Props) {
  const length = way.at(-1)?.distance ?? 0;
  const corners = way.map(({ distance }) => distance / length);
  const xs = way.map(({ x }) => x);
  const ys = way.map(({ y }) => y);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(state === 'arrived' ? 1 : 0);
    if (state === 'running') progress.set(withDelay(PAUSE_MS, withTiming(1, DESCENT)));
  }, [progress, state]);

  function passCorner(isLast: boolean) {
    if (state !== 'running') return;
    playHaptic(isLast ? 'thud' : 'tick');
    if (isLast) onArrive();
  }

  useAnimatedReaction(
    () => corners.filter((corner) => corner <= progress.get()).length,
    (passed, before) => {
      if (before !== null && passed > before) scheduleOnRN(passCorner, passed === corners.length);
    },
  );
  const drawnPart = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));
  const tip = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), corners, xs) },
      { translateY: interpolate(progress.get(), corners, ys) },
      { scale: interpolate(progress.get(), [0, 0.03], [0, 1], 'clamp') },
    ],
  }));

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <AnimatedPath
            d={`M${way.map(({ x, y }) => `${x} ${y}`).join('L')}`}
            fill="none"
            stroke={color}
            strokeWidth={4}
            strokeLinejoin="round"
            strokeDasharray={[length, length]}
            animatedProps={drawnPart}
          />
        </Svg>
      </View>
      <Animated.View style={[styles.tip, tip]}>{children}</Animated.View>
    </>
  );
}

const TIP_BOX = 48;

const styles = StyleSheet.create({
  tip: {
    position: 'absolute',
    top: -TIP_BOX / 2,
    left: -TIP_BOX / 2,
    width: TIP_BOX,
    height: TIP_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
  },
});
