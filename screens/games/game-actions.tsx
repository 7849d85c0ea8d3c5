import { useNavigation } from '@react-navigation/native';

import { GAMES } from '@/components/games/gameLook';
import { Chip } from '@/components/ui/chip';
import { whyNoGames } from '@/core/games/players';
import type { Match } from '@/core/model/match';
import { useStartRound } from '@/domains/games/useRound';

/** The chips that start a game, for the row above the composer. */
export function GameActions({ match }: { match: Match }) {
  const navigation = useNavigation();
  const matchId = match.id;
  const round = useStartRound(matchId, (roundId) => {
    if (navigation.isFocused()) navigation.navigate('Balance', { matchId, roundId });
  });

  if (whyNoGames(match)) return null;
  return (
    <>
      <Chip {...GAMES.ladder} onPress={() => navigation.navigate('Ladder', { matchId })} />
      <Chip {...GAMES.balance} disabled={round.isStarting} onPress={round.start} />
    </>
  );
}
