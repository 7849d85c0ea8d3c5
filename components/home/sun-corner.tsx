import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { tint } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import type { Kind } from '@/core/model/slot';

const SIZE = 150;
const RINGS = [130, 92, 56];

/** Sunlight in the corner of a hero card. */
export function SunCorner({ kind }: { kind: Kind }) {
  const colors = useColors();
  const glow = tint(kind === 'lunch' ? colors.sun : colors.coffee, 0.09);

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        {RINGS.map((ring) => (
          <Circle key={ring} cx={SIZE - 16} cy={16} r={ring} fill={glow} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopRightRadius: radius.hero,
    overflow: 'hidden',
  },
});
