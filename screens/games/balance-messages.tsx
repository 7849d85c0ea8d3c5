import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { BalanceSplit } from '@/components/games/balance-split';
import { CountdownRing } from '@/components/games/countdown-ring';
import { GameCard } from '@/components/games/game-card';
import { SIDE_TONES } from '@/components/games/gameLook';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { whyClosed } from '@/core/chat/closed';
import { describeProgress, describeSplit } from '@/core/games/balance';
import type { BalanceRound } from '@/core/model/games';
import type { Match } from '@/core/model/match';
import type { MessageOf } from '@/core/model/message';
import { useRound } from '@/domains/games/useRound';
import { useRoundClock } from '@/domains/games/useRoundClock';
import { useAccount } from '@/domains/session/account';

import { StartedBy } from './started-by';

function OpenRoundCard({ round }: { round: BalanceRound }) {
  const navigation = useNavigation();
  const timeLeft = useRoundClock(round);
  const hasAnswered = round.answeredIds.includes(useAccount().userId);

  return (
    <GameCard
      game="balance"
      title={describeProgress(round)}
      aside={<CountdownRing timeLeft={timeLeft} />}
    >
      <Column>
        <Text variant="heading" tone={SIDE_TONES.A} centered>
          {round.optionA}
        </Text>
        <Text variant="small" tone="muted" centered>
          or
        </Text>
        <Text variant="heading" tone={SIDE_TONES.B} centered>
          {round.optionB}
        </Text>
      </Column>
      <Button
        label={hasAnswered ? 'See your pick' : 'Pick a side'}
        variant={hasAnswered ? 'tinted' : 'filled'}
        compact
        onPress={() =>
          navigation.navigate('Balance', { matchId: round.matchId, roundId: round.id })
        }
      />
    </GameCard>
  );
}

/** It collapses to one line when the round closes, as the split then has a message of its own. */
export function QuestionMessage({
  match,
  message,
}: {
  match: Match;
  message: MessageOf<'balance'>;
}) {
  const round = useRound(match.id, message.payload.roundId).data;
  return (
    <Column gap="sm">
      <StartedBy match={match} message={message} />
      {round?.state === 'open' && !whyClosed(match) && <OpenRoundCard round={round} />}
    </Column>
  );
}

export function SplitMessage(split: ComponentProps<typeof BalanceSplit>) {
  return (
    <GameCard game="balance" title={describeSplit(split.answers)}>
      <BalanceSplit {...split} />
    </GameCard>
  );
}
