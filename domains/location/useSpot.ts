import { invariant } from 'es-toolkit';

import { spotOf, type OwnSpot } from '@/core/location/spot';
import { useAction } from '@/domains/feedback/useAction';
import { useMember } from '@/domains/session/member';

import type { SpotChoice } from './spotTracker';
import { useSpotTracker } from './useSpotTracker';

/** The member's spot, for the screens that come after set-up. */
export function useSpot(): OwnSpot {
  const spot = spotOf(useMember());
  invariant(spot, 'The member has no spot yet.');
  return spot;
}

export function useSaveSpot(onDone?: () => void) {
  const tracker = useSpotTracker();
  const current = spotOf(useMember());
  return useAction((choice: SpotChoice) => tracker.choose(choice, current), { onDone });
}
