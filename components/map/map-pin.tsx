import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useColors } from '@/constants/theme';
import type { Cover } from '@/core/map/labels';

export const isUnderPin: Cover = ({ x, y }, { width, height }) =>
  Math.abs(x - width / 2) < 22 && y > height / 2 - 48 && y < height / 2 + 18;

/** Its tip is the middle of its drawing, so centring the drawing puts the tip on the location. */
export function MapPin() {
  const colors = useColors();
  return (
    <View style={styles.pin}>
      <Svg width={32} height={80} viewBox="-16 -40 32 80">
        <Ellipse rx={5} ry={2} fill={colors.scrim} />
        <Path
          d="M0 0C-2-8-13.5-13-13.5-24a13.5 13.5 0 0 1 27 0C13.5-13 2-8 0 0Z"
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-24} r={5} fill={colors.onFill} />
      </Svg>
    </View>
  );
}

// On iOS an SVG ignores its own `pointerEvents`, and would swallow a drag that starts on the pin.
const styles = StyleSheet.create({ pin: { position: 'absolute', pointerEvents: 'none' } });
