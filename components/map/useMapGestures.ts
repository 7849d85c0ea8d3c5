import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { panned, zoomed, type Size } from '@/core/map/camera';

import type { MapCamera } from './useMapCamera';

/** In points a second. A slower finger is placing the pin, and the map stays where it lets go. */
const FLING_SPEED = 400;
const FLING_SECONDS = 0.1;

/** In points. It is less than a scroll takes, so a drag moves the map and not the page around it. */
const DRAG_AFTER = 4;

export function useMapGestures({ live, glideTo }: MapCamera, { width, height }: Size) {
  function fromMiddle(x: number, y: number) {
    'worklet';
    return { x: x - width / 2, y: y - height / 2 };
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    minDistance: DRAG_AFTER,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      live.set(panned(live.get(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const seconds = Math.hypot(velocityX, velocityY) > FLING_SPEED ? FLING_SECONDS : 0;
      glideTo(panned(live.get(), { x: velocityX * seconds, y: velocityY * seconds }));
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      live.set(zoomed(live.get(), scaleChange, fromMiddle(focalX, focalY)));
    },
    onDeactivate: () => {
      'worklet';
      glideTo(live.get());
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      glideTo(zoomed(live.get(), 2, fromMiddle(x, y)));
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
