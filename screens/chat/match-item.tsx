import { useNavigation } from '@react-navigation/native';

import { MatchRow } from '@/components/chat/match-row';
import type { Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useUnreadIds } from '@/domains/chat/useUnreadIds';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useAccount } from '@/domains/session/account';

/** A match in a list, which opens its chat. */
export function MatchItem({ match }: { match: Match }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const blockedIds = useBlockedIds();
  const unreadIds = useUnreadIds();
  const now = useNow();

  return (
    <MatchRow
      match={match}
      userId={userId}
      blockedIds={blockedIds}
      now={now}
      isUnread={unreadIds.includes(match.id)}
      onPress={() => navigation.navigate('Chat', { matchId: match.id })}
    />
  );
}
