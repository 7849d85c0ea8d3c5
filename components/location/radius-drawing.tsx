import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { tint } from '@/constants/palette';
import { useColors } from '@/constants/theme';

const PEOPLE = [
  { x: -52, y: -30, tone: 'lunch' },
  { x: 56, y: -20, tone: 'coffee' },
  { x: -14, y: 56, tone: 'rose' },
  { x: -126, y: 34, tone: 'border' },
  { x: 124, y: 44, tone: 'border' },
] as const;

const PIN = 'M0 18C-4 10-16 2-16-10a16 16 0 0 1 32 0C16 2 4 10 0 18Z';
const SHOULDERS = 'M-8 9a8 7 0 0 1 16 0Z';

/** A pin with its radius: the people inside it are in colour. */
export function RadiusDrawing() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height={180} viewBox="-150 -90 300 180">
        <Circle
          r={87}
          fill={tint(colors.primary, 0.08)}
          stroke={tint(colors.primary, 0.5)}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle r={38} fill={tint(colors.primary, 0.14)} />
        <Path d={PIN} fill={colors.primary} transform="translate(0 4)" />
        <Circle cy={-6} r={6.5} fill={colors.sun} />
        {PEOPLE.map(({ x, y, tone }) => (
          <G key={x} transform={`translate(${x} ${y})`} fill={colors.page}>
            <Circle r={17} fill={colors[tone]} />
            <Circle cy={-4.5} r={4.5} />
            <Path d={SHOULDERS} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { flexGrow: 1, justifyContent: 'center' } });
