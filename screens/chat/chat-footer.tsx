import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Composer } from '@/components/chat/composer';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/constants/theme';
import { space } from '@/constants/tokens';
import { whyClosed } from '@/core/chat/closed';
import type { Match } from '@/core/model/match';
import { useIsOnline } from '@/domains/app/connection';
import { useDraft } from '@/domains/chat/useDraft';
import { GoAhead } from '@/screens/plans/go-ahead';
import { RatingLink } from '@/screens/ratings/rating-prompt';

import { ChatActions } from './chat-actions';

/** The only part that reads the draft, so typing renders nothing else. */
function DraftComposer({ matchId }: { matchId: string }) {
  const { text, change, send } = useDraft(matchId);
  return <Composer text={text} onChange={change} onSend={send} />;
}

export function ChatFooter({ match, isTyping }: { match: Match; isTyping: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const closedBecause = whyClosed(match);
  const isOpen = closedBecause === null;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + space.sm }]}
    >
      {!isTyping && <RatingLink match={match} />}
      {isOpen && !isOnline && (
        <Banner
          tone="lunch"
          icon="cloud-offline"
          message="Offline — messages will send when connected."
        />
      )}
      {isOpen && isOnline && !isTyping && <ChatActions match={match} />}
      {isOpen ? (
        <DraftComposer matchId={match.id} />
      ) : (
        <Text variant="callout" tone="muted" centered style={styles.closed}>
          {closedBecause}
        </Text>
      )}
      {match.state === 'cancelled' && <GoAhead match={match} />}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  closed: { paddingTop: space.sm },
}));
