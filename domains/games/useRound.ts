import { useState } from 'react';

import type { BalanceRound, Side } from '@/core/model/games';
import { useServices } from '@/domains/app/services';
import { useCall } from '@/domains/feedback/useCall';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { answerFeed, roundFeed } from '@/services/repositories/games';

export function useRound(matchId: string, roundId: string) {
  return useLive(roundFeed(useServices().firebase, matchId, roundId));
}

/** Starts a round, or joins the one that is open. */
export function useStartRound(matchId: string, onOpen: (roundId: string) => void) {
  const { newId } = useServices();
  const { run, isPending } = useCall('startBalanceRound', {
    onDone: ({ roundId }) => onOpen(roundId),
  });
  return { start: () => run({ matchId, roundId: newId() }), isStarting: isPending };
}

/** The member's own side. It shows from the tap on, and is taken back if the answer fails. */
export function useOwnSide(round: BalanceRound) {
  const stored = useLive(answerFeed(useServices().firebase, round, useAccount().userId));
  const [tapped, setTapped] = useState<Side>();
  const [isAccepted, setAccepted] = useState(false);
  const answer = useCall('answerBalanceRound', { onDone: () => setAccepted(true) });

  function pick(choice: Side) {
    setTapped(choice);
    answer.run({ matchId: round.matchId, roundId: round.id, choice });
  }

  const sent = answer.isPending || isAccepted ? tapped : undefined;
  return { side: stored.data?.choice ?? sent, pick };
}
