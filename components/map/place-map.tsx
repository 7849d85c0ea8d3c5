import { useMemo } from 'react';

import { radius } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import { cameraAt } from '@/core/map/camera';

import { MapDrawing } from './map-drawing';
import { MapFrame } from './map-frame';
import { isUnderPin, MapPin } from './map-pin';

const METRES_PER_POINT = 1.5;

type Props = { position: Position; height?: number };

/** A small, still map with a pin on a place. */
export function PlaceMap({ position: { lat, lng }, height = 132 }: Props) {
  const camera = useMemo(() => cameraAt({ lat, lng }, METRES_PER_POINT), [lat, lng]);

  return (
    <MapFrame
      aria-label="Map with a pin on the place"
      metresPerPoint={METRES_PER_POINT}
      style={{ height, borderRadius: radius.field }}
    >
      {(size) => (
        <>
          <MapDrawing camera={camera} size={size} isCovered={isUnderPin} />
          <MapPin />
        </>
      )}
    </MapFrame>
  );
}
