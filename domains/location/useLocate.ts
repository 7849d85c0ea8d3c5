import { useRef } from 'react';

import type { Position } from '@/core/geo/position';
import type { LocationProblem, Miss } from '@/core/location/fix';
import { useOnReturn } from '@/domains/app/appState';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';

import { useLocationTracker } from './useLocationTracker';

type Outcomes = { onFound: (position: Position) => void; onMiss: (miss: Miss) => void };

/** Finds the phone at the member's request, asking for permission where it has to. */
export function useLocate({ onFound, onMiss }: Outcomes) {
  return useAction(useLocationTracker().locate, {
    onDone: (located) => ('problem' in located ? onMiss(located) : onFound(located.position)),
  });
}

/** Sends the member to the phone's settings, and calls `onBack` when they return from there. */
export function useLocationSettings(onBack?: () => void) {
  const { locator } = useServices();
  const isInSettings = useRef(false);

  useOnReturn(() => {
    if (isInSettings.current) onBack?.();
    isInSettings.current = false;
  });

  return useAction((problem: LocationProblem) => {
    isInSettings.current = true;
    return locator.openSettings(problem);
  });
}
