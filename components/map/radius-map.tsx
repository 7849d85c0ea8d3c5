import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { tint } from '@/constants/palette';
import { themedStyles } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import { describeDistance } from '@/core/geo/wording';
import { cameraAt } from '@/core/map/camera';
import { ringShare } from '@/core/map/radius';

import { MapFrame } from './map-frame';
import { MovingMap } from './moving-map';

const HEIGHT = 232;

/** In points: enough to fill the view while the map zooms in by one step. */
const MARGIN = 48;

type Props = { center: Position; radiusM: number };

/** A ring around a spot, true to scale. */
export function RadiusMap({ center: { lat, lng }, radiusM }: Props) {
  const styles = useStyles();
  const ringSize = ringShare(radiusM) * HEIGHT;
  const metresPerPoint = (2 * radiusM) / ringSize;
  const camera = useMemo(() => cameraAt({ lat, lng }, metresPerPoint), [lat, lng, metresPerPoint]);

  // While the slider is dragged, the last drawing is scaled until there is time for the next.
  const drawn = useDeferredValue(camera);
  const scale = useDerivedValue(() => withTiming(camera.scale));
  const live = useDerivedValue(() => ({ ...camera, scale: scale.get() }));
  const ring = useAnimatedStyle(() => ({ width: withTiming(ringSize) }));

  return (
    <MapFrame
      aria-label={`Map with a ring of ${describeDistance(radiusM)} around your spot`}
      metresPerPoint={metresPerPoint}
      style={styles.map}
    >
      {(size) => (
        <>
          <MovingMap live={live} camera={drawn} size={size} margin={MARGIN} />
          <Animated.View testID="radius-ring" style={[styles.ring, ring]} />
          <View style={styles.spot} />
        </>
      )}
    </MapFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { height: HEIGHT, borderRadius: radius.card },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tint(colors.primary, 0.08),
  },
  spot: {
    position: 'absolute',
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.knob,
    backgroundColor: colors.primary,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
