import { StyleSheet } from 'react-native';

import { CountdownRing } from '@/components/games/countdown-ring';
import { GAMES } from '@/components/games/gameLook';
import { SidePicker } from '@/components/games/side-picker';
import { AvatarStack } from '@/components/ui/avatar-stack';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { whyClosed } from '@/core/chat/closed';
import { describeProgress } from '@/core/games/balance';
import type { BalanceRound } from '@/core/model/games';
import { personIn, type Match } from '@/core/model/match';
import { useIsOnline } from '@/domains/app/connection';
import { useOwnSide } from '@/domains/games/useRound';
import { useRoundClock } from '@/domains/games/useRoundClock';

type Props = { match: Match; round: BalanceRound };

function Progress({ match, round }: Props) {
  return (
    <Row gap="md">
      <CountdownRing timeLeft={useRoundClock(round)} />
      <Row fill wrap style={styles.answered}>
        <Text variant="label">{describeProgress(round)}</Text>
        <AvatarStack
          people={round.answeredIds.map((userId) => personIn(match, userId))}
          size={32}
        />
      </Row>
    </Row>
  );
}

export function OpenRound({ match, round }: Props) {
  const { side, pick } = useOwnSide(round);
  const isOnline = useIsOnline();
  const closedBecause = whyClosed(match);

  if (closedBecause) {
    return (
      <Screen>
        <EmptyState
          icon={GAMES.balance.icon}
          tone="muted"
          title="This round has ended"
          message={closedBecause}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Progress match={match} round={round} />}>
      <Heading
        eyebrow="This or that"
        title={side ? 'You have picked' : 'Pick a side'}
        message="Picks stay secret until the round ends."
      />
      {!isOnline && (
        <Banner tone="muted" icon="cloud-offline" message="You’re offline. Connect to play." />
      )}
      <SidePicker question={round} picked={side} onPick={pick} />
    </Screen>
  );
}

const styles = StyleSheet.create({ answered: { justifyContent: 'space-between' } });
