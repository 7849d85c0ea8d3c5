import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit';

import { BalanceSplit } from '@/components/games/balance-split';
import { Seesaw } from '@/components/games/seesaw';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { whyClosed } from '@/core/chat/closed';
import { namesOf } from '@/core/chat/wording';
import { describeSplit } from '@/core/games/balance';
import type { BalanceRound } from '@/core/model/games';
import type { Match } from '@/core/model/match';
import { useStartRound } from '@/domains/games/useRound';

type Props = { match: Match; round: BalanceRound; onNext: (roundId: string) => void };

export function ClosedRound({ match, round, onNext }: Props) {
  const navigation = useNavigation();
  const next = useStartRound(match.id, onNext);
  const verdict = describeSplit(round.answers);
  const tooLate = difference(round.playerIds, round.answeredIds);
  useAnnouncement(`The result: ${verdict}.`);

  return (
    <Screen
      footer={
        <>
          {!whyClosed(match) && (
            <Button label="Another question" pending={next.isStarting} onPress={next.start} />
          )}
          <Button
            label="Back to chat"
            variant="plain"
            compact
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Heading
        eyebrow="The result"
        title={verdict}
        message={
          tooLate.length > 0
            ? `${namesOf(match, tooLate)} did not answer in time.`
            : 'Now you have something to talk about.'
        }
      />
      <Seesaw match={match} answers={round.answers} />
      <Card hero>
        <BalanceSplit match={match} question={round} answers={round.answers} />
      </Card>
    </Screen>
  );
}
