import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '@/constants/tokens';

const SETTLE = { ...SPRING, overshootClamping: true };

// In points, and points a second.
const RISE = 120;
const CLOSING_DRAG = 96;
const CLOSING_SPEED = 800;

/** A sheet rises into place, follows a finger down, and closes on a long drag or a flick. */
export function useSheetMotion(onClose: () => void) {
  const offset = useSharedValue(RISE);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, SETTLE)), [offset]);

  const drag = usePanGesture({
    testID: 'sheet-drag',
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      else offset.set(withSpring(0, SETTLE));
    },
  });

  return { motion, drag };
}
