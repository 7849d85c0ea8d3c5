import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Camera } from '@/core/map/camera';

import { MapDrawing } from './map-drawing';

type Props = ComponentProps<typeof MapDrawing> & { live: DerivedValue<Camera> };

/** Shows what was laid out for one camera as another one sees it. */
function transformBetween(from: Camera, to: Camera) {
  'worklet';
  return [
    { translateX: (from.x - to.x) * to.scale },
    { translateY: (from.y - to.y) * to.scale },
    { scale: to.scale / from.scale },
  ];
}

/** The same all over a city, yet close enough for the 32-bit numbers of a native transform. */
function anchorNear({ x, y }: Camera): Camera {
  return { x: Math.round(x * 1024) / 1024, y: Math.round(y * 1024) / 1024, scale: 2 ** 24 };
}

function AnchoredMap({ anchor, live, ...drawing }: Props & { anchor: Camera }) {
  const following = useAnimatedStyle(() => ({ transform: transformBetween(anchor, live.get()) }));
  const placed = { transform: transformBetween(drawing.camera, anchor) };

  return (
    <Animated.View style={[styles.layer, following]}>
      <View style={[styles.layer, placed]}>
        <MapDrawing {...drawing} />
      </View>
    </Animated.View>
  );
}

/**
 * Moves a drawing with the `live` camera on the UI thread, without rendering. React places each
 * drawing against an anchor, and the UI thread moves the anchor. Neither waits for the other, so a
 * new drawing never shows in the old one's place.
 */
export function MovingMap(props: Props) {
  const anchor = anchorNear(props.camera);
  return <AnchoredMap key={`${anchor.x} ${anchor.y}`} anchor={anchor} {...props} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
