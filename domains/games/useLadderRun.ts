import { useState } from 'react';

import type { LadderResult } from '@/core/model/games';

import { useLadderReveal } from './useLadderReveal';

/** The members go down one after another. The free lanes are uncovered with the last of them. */
export function useLadderRun({ id, assignments, roles }: LadderResult) {
  const { skipsRun, markWatched } = useLadderReveal(id);
  const [lane, setLane] = useState(0);
  const runningLane = skipsRun ? roles.length : lane;

  function finish() {
    setLane(roles.length);
    markWatched();
  }

  function arrive() {
    // Skipping makes the running member arrive too, and that must not take the run back to them.
    if (lane + 1 < assignments.length) setLane((latest) => Math.max(latest, lane + 1));
    else finish();
  }

  return {
    runningLane,
    isOver: runningLane === roles.length,
    arrive,
    finish,
    canReplay: !skipsRun,
    replay: () => setLane(0),
  };
}
