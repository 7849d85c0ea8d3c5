import { memo } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { regions } from '@/assets/maps';
import { MAP_FONT_SIZE } from '@/constants/mapPalette';
import { toScreen, type Camera, type Size } from '@/core/map/camera';
import { shareOfView } from '@/core/map/frames';
import { placeLabels, type Cover } from '@/core/map/labels';
import type { Point } from '@/core/map/mercator';
import { distanceRings } from '@/core/map/scale';
import { sceneOf } from '@/core/map/scene';

import { FadingRegions } from './fading-regions';
import { MapLabels } from './map-labels';
import { MapShapes } from './map-shapes';
import { useMapPalette } from './useMapPalette';

/** With less of the view mapped than this, rings stand in for streets. */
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
  const scene = sceneOf(regions, camera, size, margin);
  const rings =
    shareOfView(scene.frames, size) < MIN_MAPPED_SHARE
      ? distanceRings(toScreen(ringsAround, camera, size), scene.metresPerPoint)
      : [];
  const labels = placeLabels([...rings.map(({ label }) => label), ...scene.labels], {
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
      {scene.frames.length > 0 && (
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
