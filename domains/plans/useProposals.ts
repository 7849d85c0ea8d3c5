import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { PlaceChoice } from '@/core/calls/matches';
import type { Match } from '@/core/model/match';
import type { ClockTime } from '@/core/time/types';
import { useServices } from '@/domains/app/services';
import { useCall } from '@/domains/feedback/useCall';

export function useAccept({ id: matchId }: Match) {
  const { run, isPending } = useCall('acceptProposal');
  return { run: (proposalId: string) => run({ matchId, proposalId }), isPending };
}

export function useProposeTime(matchId: string, onDone: () => void) {
  const { newId } = useServices();
  const { run, isPending } = useCall('proposeTime', { onDone });
  return { run: (time: ClockTime) => run({ matchId, proposalId: newId(), time }), isPending };
}

/** Gives, for a place, the props of the control that proposes it. */
export function useProposePlace(matchId: string, onDone?: () => void) {
  const { newId } = useServices();
  const { run, isPending } = useCall('proposePlace', { onDone });
  const [chosen, setChosen] = useState<PlaceChoice>();

  return (place: PlaceChoice) => ({
    disabled: isPending,
    pending: isPending && isEqual(place, chosen),
    onPress: () => {
      setChosen(place);
      run({ matchId, proposalId: newId(), place });
    },
  });
}
