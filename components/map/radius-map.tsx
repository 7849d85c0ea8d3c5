import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { tint } from '@/constants/palette';
import { themedStyles } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import { describeDistance } from '@/core/geo/wording';
import { cameraAt } from '@/core/map/camera';
import type { Cover } from '@/core/map/labels';
import { ringShare } from '@/core/map/radius';

import { MapFrame } from './map-frame';
import { MovingMap } from './moving-map';

const HEIGHT = 248;

/** In points: enough to fill the view while the map zooms in by one step. */
const MARGIN = 48;

const LOCATION_SIZE = 18;

function underRingOrLocation(ringSize: number): Cover {
  return ({ x, y }, { width, height }) => {
    const fromLocation = Math.hypot(x - width / 2, y - height / 2);
    return fromLocation < LOCATION_SIZE || Math.abs(fromLocation - ringSize / 2) < 7;
  };
}

type Props = { center: Position; radiusM: number };

/** A ring around a location, true to scale. */
export function RadiusMap({ center: { lat, lng }, radiusM }: Props) {
  const styles = useStyles();
  const ringSize = ringShare(radiusM) * HEIGHT;
  const metresPerPoint = (2 * radiusM) / ringSize;
  const view = useMemo(
    () => ({
      camera: cameraAt({ lat, lng }, metresPerPoint),
      isCovered: underRingOrLocation(ringSize),
    }),
    [lat, lng, metresPerPoint, ringSize],
  );
  const { camera } = view;

  // While the slider is dragged, the last drawing is scaled until there is time for the next.
  const drawn = useDeferredValue(view);
  const scale = useDerivedValue(() => withTiming(camera.scale));
  const live = useDerivedValue(() => ({ ...camera, scale: scale.get() }));
  const ring = useAnimatedStyle(() => ({ width: withTiming(ringSize) }));

  return (
    <MapFrame
      aria-label={`Map with a ring of ${describeDistance(radiusM)} around your location`}
      metresPerPoint={metresPerPoint}
      style={styles.map}
    >
      {(size) => (
        <>
          <MovingMap live={live} {...drawn} size={size} margin={MARGIN} />
          <Animated.View testID="radius-ring" style={[styles.ring, ring]} />
          <View style={styles.location} />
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
    backgroundColor: tint(colors.primary, 0.06),
  },
  location: {
    position: 'absolute',
    width: LOCATION_SIZE,
    height: LOCATION_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.knob,
    backgroundColor: colors.primary,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
