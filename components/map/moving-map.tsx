import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Camera } from '@/core/map/camera';

import { MapDrawing } from './map-drawing';

type Props = ComponentProps<typeof MapDrawing> & { live: DerivedValue<Camera> };

/** In points. */
const ANCHOR_GAP = 16_384;

/** Shows what was laid out for one camera as another one sees it. */
function transformBetween(from: Camera, to: Camera) {
  'worklet';
  return [
    { translateX: (from.x - to.x) * to.scale },
    { translateY: (from.y - to.y) * to.scale },
    { scale: to.scale / from.scale },
  ];
}

/** The same over many views, yet close enough for the 32-bit numbers of a native transform. */
function anchorNear(camera: Camera): Camera {
  const scale = 16 ** Math.round(Math.log2(camera.scale) / 4);
  const snap = (value: number) => (Math.round((value * scale) / ANCHOR_GAP) * ANCHOR_GAP) / scale;
  return { x: snap(camera.x), y: snap(camera.y), scale };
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
  return <AnchoredMap key={`${anchor.x} ${anchor.y} ${anchor.scale}`} anchor={anchor} {...props} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
