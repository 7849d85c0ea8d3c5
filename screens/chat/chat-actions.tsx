import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionTile } from '@/components/chat/action-tile';
import { GAMES } from '@/components/games/gameLook';
import { PART_ICONS } from '@/components/plans/proposalLook';
import { Row } from '@/components/ui/layout';
import { canChoosePlace } from '@/core/matches/plan';
import { isUpcoming, type Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useStartRound } from '@/domains/games/useRound';
import { ProposeTimeSheet } from '@/screens/plans/propose-time-sheet';

/** The row above the composer. */
export function ChatActions({ match }: { match: Match }) {
  const navigation = useNavigation();
  const now = useNow();
  const [isChoosingTime, setChoosingTime] = useState(false);
  const matchId = match.id;
  const round = useStartRound(matchId, (roundId) => {
    if (navigation.isFocused()) navigation.navigate('Balance', { matchId, roundId });
  });

  return (
    <Row>
      {canChoosePlace(match, now) && (
        <ActionTile
          icon={PART_ICONS.place}
          label="Place"
          spokenLabel="Suggest a place"
          onPress={() => navigation.navigate('VenueSearch', { matchId })}
        />
      )}
      {isUpcoming(match, now) && (
        <ActionTile
          icon={PART_ICONS.time}
          label="Time"
          spokenLabel="Propose a time"
          onPress={() => setChoosingTime(true)}
        />
      )}
      <ActionTile
        icon={GAMES.ladder.icon}
        label="Ladder"
        spokenLabel={GAMES.ladder.label}
        onPress={() => navigation.navigate('Ladder', { matchId })}
      />
      <ActionTile
        icon={GAMES.balance.icon}
        label="Balance"
        spokenLabel={GAMES.balance.label}
        disabled={round.isStarting}
        onPress={round.start}
      />
      {isChoosingTime && <ProposeTimeSheet match={match} onClose={() => setChoosingTime(false)} />}
    </Row>
  );
}
