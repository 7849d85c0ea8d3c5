import { useIsFocused, useNavigation } from '@react-navigation/native';

import { NewMatch } from '@/components/home/new-match';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { OverlayWindow } from '@/components/ui/overlay-window';
import { Sheet } from '@/components/ui/sheet';
import type { Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useNewMatches } from '@/domains/matches/useNewMatches';
import { useAccount } from '@/domains/session/account';
import type { PostDraft } from '@/domains/slots/usePostForm';

import { TodaySheet } from './today-sheet';

type NewMatchProps = { match: Match; count: number; onClose: () => void };

function NewMatchSheet({ match, count, onClose }: NewMatchProps) {
  const navigation = useNavigation();
  const { userId } = useAccount();

  function openChat() {
    onClose();
    navigation.navigate('Chat', { matchId: match.id });
  }

  return (
    <Sheet
      title={count > 1 ? `You have ${count} new matches` : 'You have a match'}
      onClose={onClose}
    >
      <NewMatch match={match} userId={userId} now={useNow()} />
      <Column gap="sm">
        <Button label="Say hello" icon="chatbubble" onPress={openChat} />
        <Button label="Later" variant="outline" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

type Props = { offer: PostDraft | undefined; onCloseOffer: () => void };

/** Today's post can lead straight to a new match, so the two sheets share a window. */
export function HomeSheets({ offer, onCloseOffer }: Props) {
  const isFocused = useIsFocused();
  const { matches, dismiss } = useNewMatches();
  const [match] = matches;
  if (!isFocused || (!offer && !match)) return null;

  return (
    <OverlayWindow onClose={offer ? onCloseOffer : dismiss}>
      {offer && <TodaySheet offer={offer} onClose={onCloseOffer} />}
      {!offer && match && <NewMatchSheet match={match} count={matches.length} onClose={dismiss} />}
    </OverlayWindow>
  );
}
