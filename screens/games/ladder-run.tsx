import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { LadderBoard } from '@/components/games/ladder-board';
import { LadderOutcome } from '@/components/games/ladder-outcome';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Row } from '@/components/ui/layout';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { Screen } from '@/components/ui/screen';
import { describeOutcome, playersOn } from '@/core/games/players';
import type { LadderResult } from '@/core/model/games';
import type { Match } from '@/core/model/match';
import { useLadderResult } from '@/domains/games/useLadderResult';
import { useLadderRun } from '@/domains/games/useLadderRun';

function Run({ match, result }: { match: Match; result: LadderResult }) {
  const navigation = useNavigation();
  const run = useLadderRun(result);
  const players = playersOn(result, match);

  const footer = run.isOver ? (
    <Row wrap>
      {run.canReplay && (
        <Button
          label="Replay"
          icon="refresh"
          variant="tinted"
          onPress={run.replay}
          style={styles.button}
        />
      )}
      <Button label="Back to chat" onPress={() => navigation.goBack()} style={styles.button} />
    </Row>
  ) : (
    <Button label="Skip to the result" variant="outline" onPress={run.finish} />
  );

  return (
    <Screen footer={footer}>
      <Heading
        eyebrow={result.number > 1 ? `Run ${result.number}` : 'Let luck decide'}
        title={run.isOver ? describeOutcome(result, match) : 'Who gets what?'}
      />
      <LadderBoard
        ladder={result}
        players={players}
        runningLane={run.runningLane}
        onArrive={run.arrive}
      />
      {run.isOver && (
        <Card>
          <LadderOutcome ladder={result} players={players} />
        </Card>
      )}
    </Screen>
  );
}

export function LadderRun({ match, resultId }: { match: Match; resultId: string }) {
  return (
    <LoadedScreen from={useLadderResult(match.id, resultId)}>
      {(result) => <Run match={match} result={result} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
