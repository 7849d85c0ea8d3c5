import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewProps } from 'react-native';

import { MAP_FONT_SIZE } from '@/constants/mapPalette';
import { tint } from '@/constants/palette';
import { radius, space } from '@/constants/tokens';
import { describeDistance } from '@/core/geo/wording';
import type { Size } from '@/core/map/camera';
import { roundDistanceWithin } from '@/core/map/scale';
import { SHOWN_FROM } from '@/core/map/worldScene';

import { useMapPalette } from './useMapPalette';

const MAX_SCALE_BAR = 56;

type Props = Omit<ViewProps, 'children'> & {
  metresPerPoint: number;
  children: (size: Size) => ReactNode;
};

/** What every map has: bare land to draw on once its size is known, a scale and the credit. */
export function MapFrame({ metresPerPoint, children, style, ...props }: Props) {
  const palette = useMapPalette();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const barM = roundDistanceWithin(MAX_SCALE_BAR, metresPerPoint);
  const ink = palette.label.distance;
  const note = [styles.note, { backgroundColor: tint(palette.land, 0.85) }];
  const text = { allowFontScaling: false, style: [styles.text, { color: ink }] };

  return (
    <View
      accessible
      role="img"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: palette.land }, style]}
      {...props}
    >
      {size.width > 0 && size.height > 0 && children(size)}
      <View aria-hidden style={styles.footer}>
        <View style={note}>
          <View
            testID="scale-bar"
            style={[styles.bar, { width: barM / metresPerPoint, borderColor: ink }]}
          />
          <Text {...text}>{describeDistance(barM)}</Text>
        </View>
        <View style={note}>
          <Text {...text}>
            © OpenStreetMap contributors{metresPerPoint >= SHOWN_FROM.towns && ', GeoNames'}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  footer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0 },
  text: { fontSize: MAP_FONT_SIZE.credit, lineHeight: 14 },
});
