import { clamp } from 'es-toolkit';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Avatar } from '@/components/ui/avatar';
import { themedStyles, useColors } from '@/constants/theme';
import { radius, space, SPRING } from '@/constants/tokens';
import { idsOn } from '@/core/games/balance';
import { SIDES, type BalanceAnswer } from '@/core/model/games';
import { personIn, type Match } from '@/core/model/match';

import { SIDE_TONES } from './gameLook';

const DEGREES_A_PICK = 5;
const SUSPENSE_MS = 300;
const SUN = 36;

/** The members sit on their sides of a plank across the sun, which tips to the heavier one. */
export function Seesaw({ match, answers }: { match: Match; answers: BalanceAnswer[] }) {
  const styles = useStyles();
  const colors = useColors();
  const lean = clamp(idsOn('B', answers).length - idsOn('A', answers).length, -2, 2);
  const degrees = useSharedValue(0);
  const tipped = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  useEffect(
    () => degrees.set(withDelay(SUSPENSE_MS, withSpring(lean * DEGREES_A_PICK, SPRING))),
    [degrees, lean],
  );

  return (
    <View aria-hidden style={styles.seesaw}>
      <Animated.View style={[styles.plank, tipped]}>
        {SIDES.map((side) => {
          const ids = idsOn(side, answers);
          const tone = SIDE_TONES[side];
          return (
            <View key={side} style={styles.half}>
              <View style={styles[side]}>
                {ids.map((id) => (
                  <Avatar
                    key={id}
                    person={personIn(match, id)}
                    tone={tone}
                    size={ids.length > 2 ? 32 : 56}
                  />
                ))}
              </View>
              <View style={[styles.board, { backgroundColor: colors[tone] }]} />
            </View>
          );
        })}
      </Animated.View>
      <View style={styles.sun} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  seesaw: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: space.lg,
    paddingHorizontal: space.sm,
  },
  plank: { flexDirection: 'row', alignItems: 'flex-end', transformOrigin: 'bottom' },
  half: { flex: 1 },
  A: { flexDirection: 'row' },
  B: { flexDirection: 'row-reverse' },
  board: { height: space.sm, borderRadius: radius.pill },
  sun: {
    width: 2 * SUN,
    height: SUN,
    alignSelf: 'center',
    borderTopLeftRadius: SUN,
    borderTopRightRadius: SUN,
    backgroundColor: colors.sun,
  },
}));
