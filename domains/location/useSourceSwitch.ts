import { useState } from 'react';

import type { LocationProblem } from '@/core/location/fix';
import type { LocationSource } from '@/core/model/user';
import { useAction } from '@/domains/feedback/useAction';

import { useLocate } from './useLocate';
import { useLocationTracker } from './useLocationTracker';
import { useSaveLocation, useOwnLocation } from './useOwnLocation';

/** Brings the pin back, or lets the location follow the phone once the phone has a good fix. */
export function useSourceSwitch() {
  const location = useOwnLocation();
  const [problem, setProblem] = useState<LocationProblem>();
  const save = useSaveLocation();
  const locate = useLocate({
    onFound: (position) => save.run({ position, source: 'gps' }),
    onMiss: (miss) => setProblem(miss.problem),
  });
  const stopFollowing = useAction(useLocationTracker().stopFollowing);
  const isPending = locate.isPending || save.isPending || stopFollowing.isPending;

  function switchTo(source: LocationSource) {
    if (isPending) return;
    setProblem(undefined);
    if (source === 'gps') locate.run();
    else if (location.source === 'gps') stopFollowing.run(location);
  }

  return { switchTo, isPending, problem };
}
