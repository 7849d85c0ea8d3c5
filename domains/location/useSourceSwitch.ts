import { useState } from 'react';

import type { LocationProblem } from '@/core/location/fix';
import type { LocationSource } from '@/core/model/user';

import { useLocate } from './useLocate';
import { useSaveLocation, useOwnLocation } from './useOwnLocation';

/** Pins the location where it is, or lets it follow the phone once the phone has a good fix. */
export function useSourceSwitch() {
  const location = useOwnLocation();
  const [problem, setProblem] = useState<LocationProblem>();
  const save = useSaveLocation();
  const locate = useLocate({
    onFound: (position) => save.run({ position, source: 'gps' }),
    onMiss: (miss) => setProblem(miss.problem),
  });
  const isPending = locate.isPending || save.isPending;

  function switchTo(source: LocationSource) {
    if (isPending) return;
    setProblem(undefined);
    if (source === 'gps') locate.run();
    else save.run({ position: location.position, source });
  }

  return { switchTo, isPending, problem };
}
