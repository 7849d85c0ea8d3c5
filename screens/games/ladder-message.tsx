import { useNavigation } from '@react-navigation/native';

import { GameCard } from '@/components/games/game-card';
import { LadderOutcome } from '@/components/games/ladder-outcome';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { describeOutcome, playersOn } from '@/core/games/players';
import type { Match } from '@/core/model/match';
import type { MessageOf } from '@/core/model/message';
import { useLadderReveal } from '@/domains/games/useLadderReveal';

import { StartedBy } from './started-by';

export function LadderMessage({ match, message }: { match: Match; message: MessageOf<'ladder'> }) {
  const navigation = useNavigation();
  const { resultId, ...ladder } = message.payload;
  const { isRevealed, skipsRun } = useLadderReveal(resultId);
  const watch = () => navigation.navigate('Ladder', { matchId: match.id, resultId });

  return (
    <Column gap="sm">
      <StartedBy match={match} message={message} />
      <GameCard
        game="ladder"
        title={isRevealed ? describeOutcome(ladder, match) : 'Who gets what?'}
        aside={ladder.number > 1 && <Pill label={`Run ${ladder.number}`} tone="primary" />}
      >
        {isRevealed ? (
          <>
            <LadderOutcome ladder={ladder} players={playersOn(ladder, match)} />
            {!skipsRun && (
              <Button label="Replay" icon="refresh" variant="tinted" compact onPress={watch} />
            )}
          </>
        ) : (
          <>
            <Row wrap>
              {ladder.roles.map((role, lane) => (
                <Pill key={lane} label={role} />
              ))}
            </Row>
            <Button label="Watch the run" icon="play" compact onPress={watch} />
          </>
        )}
      </GameCard>
    </Column>
  );
}
