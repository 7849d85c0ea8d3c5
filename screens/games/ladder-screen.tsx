import { LoadedScreen } from '@/components/ui/loaded-screen';
import { useMatch } from '@/domains/matches/useMatches';
import type { ScreenProps } from '@/navigation/routes';

import { LadderRun } from './ladder-run';
import { LadderSetup } from './ladder-setup';

export function LadderScreen({ navigation, route }: ScreenProps<'Ladder'>) {
  const { matchId, resultId } = route.params;
  return (
    <LoadedScreen from={useMatch(matchId)}>
      {(match) =>
        resultId ? (
          <LadderRun match={match} resultId={resultId} />
        ) : (
          <LadderSetup match={match} onStarted={(resultId) => navigation.setParams({ resultId })} />
        )
      }
    </LoadedScreen>
  );
}
