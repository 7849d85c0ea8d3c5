import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useRound } from '@/domains/games/useRound';
import { useMatch } from '@/domains/matches/useMatches';
import type { ScreenProps } from '@/navigation/routes';

import { ClosedRound } from './closed-round';
import { OpenRound } from './open-round';

export function BalanceScreen({ navigation, route }: ScreenProps<'Balance'>) {
  const { matchId, roundId } = route.params;
  const liveMatch = useMatch(matchId);
  const liveRound = useRound(matchId, roundId);
  const showRound = (roundId: string) => navigation.setParams({ roundId });

  return (
    <LoadedScreen from={liveMatch}>
      {(match) => (
        <LoadedScreen from={liveRound}>
          {(round) =>
            round.state === 'open' ? (
              <OpenRound key={round.id} match={match} round={round} />
            ) : (
              <ClosedRound match={match} round={round} onNext={showRound} />
            )
          }
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
