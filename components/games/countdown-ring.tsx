import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { tint } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { ROUND_LENGTH_MS } from '@/core/games/balance';
import { SECOND } from '@/core/time/durations';

const SIZE = 56;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const LAST_SECONDS = 15;

export function CountdownRing({ timeLeft }: { timeLeft: number }) {
  const seconds = Math.ceil(timeLeft / SECOND);
  const tone = seconds <= LAST_SECONDS ? 'danger' : 'primary';
  const color = useColors()[tone];

  return (
    <View accessible role="timer" aria-label={`Seconds left: ${seconds}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
        <Circle {...RING} stroke={tint(color, 0.16)} />
        <Circle
          {...RING}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - timeLeft / ROUND_LENGTH_MS)}
        />
      </Svg>
      <Text
        variant="smallStrong"
        tone={tone}
        aria-hidden
        allowFontScaling={false}
        style={styles.digits}
      >
        {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
