import { memo } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { regions } from '@/assets/maps';
import { world } from '@/assets/world';
import { MAP_FONT_SIZE } from '@/constants/mapPalette';
import { metresPerPointOf, toScreen, type Camera, type Size } from '@/core/map/camera';
import { shareOfView } from '@/core/map/frames';
import { placeLabels, type Cover } from '@/core/map/labels';
import type { Point } from '@/core/map/mercator';
import { distanceRings } from '@/core/map/scale';
import { sceneOf } from '@/core/map/scene';
import { SHOWN_FROM, townLabels } from '@/core/map/worldScene';

import { FadingRegions } from './fading-regions';
import { MapLabels } from './map-labels';
import { MapShapes } from './map-shapes';
import { useMapPalette } from './useMapPalette';
import { WorldOutline } from './world-outline';

/** With less of the view mapped than this, rings and towns stand in for streets. */
const MIN_MAPPED_SHARE = 0.2;

/** The strip at the bottom that holds the scale and the credit. */
const FOOTER_HEIGHT = 16;

type Props = {
  camera: Camera;
  size: Size;
  isCovered: Cover;
  /** How far it draws beyond the view, in points. A phone backs all of it with a bitmap. */
  margin?: number;
  /** The point of the world that distance rings go around, if not the camera's. */
  ringsAround?: Point;
};

export const MapDrawing = memo(function MapDrawing({
  camera,
  size,
  isCovered,
  margin = 0,
  ringsAround = camera,
}: Props) {
  const palette = useMapPalette();
  // A drag can go round the globe, and the data covers it once.
  const onGlobe = { ...camera, x: camera.x - Math.floor(camera.x) };
  const metresPerPoint = metresPerPointOf(camera);
  const showsOutline = metresPerPoint >= SHOWN_FROM.outline;
  const scene = showsOutline ? undefined : sceneOf(regions, onGlobe, size, margin);
  const lacksStreets = shareOfView(scene?.frames ?? [], size) < MIN_MAPPED_SHARE;

  const rings =
    lacksStreets && !showsOutline
      ? distanceRings(toScreen(ringsAround, camera, size), metresPerPoint)
      : [];
  const towns =
    lacksStreets && metresPerPoint >= SHOWN_FROM.towns ? townLabels(world, onGlobe, size) : [];
  const names = [...towns, ...rings.map(({ label }) => label), ...(scene?.labels ?? [])];
  const labels = placeLabels(names, {
    size: { ...size, height: size.height - FOOTER_HEIGHT },
    fontSize: MAP_FONT_SIZE.label,
    isCovered,
  });
  const [width, height] = [size.width + 2 * margin, size.height + 2 * margin];

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-margin} ${-margin} ${width} ${height}`}
      style={{ position: 'absolute', left: -margin, top: -margin }}
    >
      {showsOutline && (
        <WorldOutline camera={onGlobe} size={size} margin={margin} palette={palette} />
      )}
      {scene && scene.frames.length > 0 && (
        <FadingRegions scene={scene} land={palette.land}>
          <MapShapes scene={scene} palette={palette} />
        </FadingRegions>
      )}
      <G fill="none" stroke={palette.ring}>
        {rings.map(({ center, radius }) => (
          <Circle key={radius} cx={center.x} cy={center.y} r={radius} />
        ))}
      </G>
      <MapLabels labels={labels} palette={palette} />
    </Svg>
  );
});
