import { invariant } from 'es-toolkit';

import { locationOf, type OwnLocation } from '@/core/location/ownLocation';
import { useAction } from '@/domains/feedback/useAction';
import { useMember } from '@/domains/session/member';

import type { LocationChoice } from './locationTracker';
import { useLocationTracker } from './useLocationTracker';

/** The member's location, for the screens that come after set-up. */
export function useOwnLocation(): OwnLocation {
  const location = locationOf(useMember());
  invariant(location, 'The member has no location yet.');
  return location;
}

export function useSaveLocation(onDone?: () => void) {
  const tracker = useLocationTracker();
  const current = locationOf(useMember());
  return useAction((choice: LocationChoice) => tracker.choose(choice, current), { onDone });
}
