import { useIsFocused } from '@react-navigation/native';

import { MoreToLoad } from '@/components/chat/more-to-load';
import { PartnerCards } from '@/components/chat/partner-cards';
import { ThreadList } from '@/components/chat/thread-list';
import { useFollowEnd } from '@/components/chat/useFollowEnd';
import { ownLastId } from '@/core/chat/rows';
import { hasAnswered } from '@/core/matches/silence';
import type { Match } from '@/core/model/match';
import { useMarkAsRead } from '@/domains/chat/useReadMarks';
import { useThread } from '@/domains/chat/useThread';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useAccount } from '@/domains/session/account';
import { SilentPartner } from '@/screens/plans/silent-partner';
import { SuggestedPlaces } from '@/screens/plans/suggested-places';

import type { Overlay } from './chat-overlay';
import { ThreadRow } from './thread-row';

type Props = { match: Match; isTyping: boolean; onOpen: (overlay: Overlay) => void };

export function Thread({ match, isTyping, onOpen }: Props) {
  const { userId } = useAccount();
  const blockedIds = useBlockedIds();
  const isFocused = useIsFocused();
  const { rows, history } = useThread(match.id);
  const isNewChat = rows.length === 0 && !hasAnswered(match, userId);
  const following = useFollowEnd(isFocused ? ownLastId(rows, userId) : undefined, isNewChat);
  const seesNewest = isFocused && !following.isFarFromEnd;
  useMarkAsRead(match.id, seesNewest ? history.data?.[0]?.sentAt : undefined);

  const missing = history.data ? history.older : { ...history, load: history.retry };
  const header = missing ? (
    <MoreToLoad what="earlier messages" load={missing.load} hasFailed={missing.hasFailed} />
  ) : (
    <PartnerCards
      match={match}
      userId={userId}
      blockedIds={blockedIds}
      onOpen={(partnerId) => onOpen({ type: 'partner', userId: partnerId })}
    />
  );

  return (
    <ThreadList
      // The list starts from its end only when it mounts, so it mounts again with the messages.
      key={history.data ? 'loaded' : 'loading'}
      rows={rows}
      renderRow={({ item }) => <ThreadRow row={item} match={match} onOpen={onOpen} />}
      header={header}
      footer={
        history.data &&
        !isTyping && (
          <>
            <SuggestedPlaces match={match} />
            <SilentPartner match={match} />
          </>
        )
      }
      following={following}
      onTopReached={history.older?.load}
    />
  );
}
