import type { Position } from '@/core/geo/position';
import type { Miss } from '@/core/location/fix';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';

import { useSpotTracker } from './useSpotTracker';

type Outcomes = { onFound: (position: Position) => void; onMiss: (miss: Miss) => void };

/** Finds the phone at the member's request, asking for permission where it has to. */
export function useLocate({ onFound, onMiss }: Outcomes) {
  return useAction(useSpotTracker().locate, {
    onDone: (located) => ('problem' in located ? onMiss(located) : onFound(located.position)),
  });
}

export function useLocationSettings() {
  return useAction(useServices().locator.openSettings);
}
