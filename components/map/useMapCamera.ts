import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { distanceM, type Position } from '@/core/geo/position';
import { cameraAt, needsRedraw, type Camera } from '@/core/map/camera';
import { toPosition } from '@/core/map/mercator';

/** In points: how far beyond the view the map is drawn, so that a drag uncovers no blank. */
export const MARGIN = 96;

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };

const isSameLocation = (a: Position, b: Position) => distanceM(a, b) < 1;

/**
 * The `live` camera changes with every frame of a gesture, on the UI thread. React is told of it, and
 * draws for it, only when it comes to rest or nears the edge of what is `drawn`.
 */
export function useMapCamera(
  center: Position,
  metresPerPoint: number,
  onCenterChange: (center: Position) => void,
) {
  const [placed, setPlaced] = useState(() => cameraAt(center, metresPerPoint));
  const [rested, setRested] = useState(placed);
  const [drawn, setDrawn] = useState(placed);
  const live = useSharedValue(placed);

  const [asked, setAsked] = useState({ center, metresPerPoint });
  const isNewZoom = metresPerPoint !== asked.metresPerPoint;
  if (isNewZoom || !isSameLocation(center, asked.center)) {
    setAsked({ center, metresPerPoint });
    // A parent that passes back the position that it was given has not asked for a move.
    if (isNewZoom || !isSameLocation(center, toPosition(rested))) {
      const camera = cameraAt(center, metresPerPoint);
      setPlaced(camera);
      setRested(camera);
      setDrawn(camera);
    }
  }
  useEffect(() => live.set(placed), [live, placed]);

  useAnimatedReaction(
    () => (needsRedraw(live.get(), drawn, MARGIN * 0.6) ? drawn : null),
    (outrun, before) => {
      if (outrun && outrun !== before) scheduleOnRN(setDrawn, live.get());
    },
  );

  /** Reports where a glide will end as it starts, so that a tap during it acts on that place. */
  function headFor(camera: Camera) {
    setRested(camera);
    if (!isSameLocation(toPosition(camera), center)) onCenterChange(toPosition(camera));
  }

  function glideTo(camera: Camera) {
    'worklet';
    scheduleOnRN(headFor, camera);
    live.set(
      withTiming(camera, GLIDE, (finished) => {
        if (finished) scheduleOnRN(setDrawn, camera);
      }),
    );
  }

  return { live, drawn, rested, glideTo };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
