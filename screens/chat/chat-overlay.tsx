import { PartnerPortrait } from '@/components/chat/partner-details';
import { Button } from '@/components/ui/button';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { isUpcoming, partnersOf, personIn, type Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useAccount } from '@/domains/session/account';
import { SafetySheet } from '@/screens/safety/safety-sheet';
import { CancelMatchDialog } from '@/screens/slots/cancel-match-dialog';

import { CopyRow } from './copy-row';

/** What can cover a chat, one at a time. */
export type Overlay =
  | { type: 'menu' }
  | { type: 'cancel' }
  | { type: 'partner'; userId: string }
  | { type: 'safety'; userId: string; message?: { id: string; body: string } };

type Props = { match: Match; onOpen: (overlay: Overlay) => void; onClose: () => void };

function ChatMenu({ match, onOpen, onClose }: Props) {
  const { userId } = useAccount();
  const now = useNow();
  return (
    <Sheet title="Chat options" onClose={onClose}>
      <RowGroup>
        {partnersOf(match, userId).map(({ id, displayName }) => (
          <LinkRow
            key={id}
            icon="shield-checkmark"
            label={displayName}
            detail="Block or report"
            onPress={() => onOpen({ type: 'safety', userId: id })}
          />
        ))}
      </RowGroup>
      {isUpcoming(match, now) && (
        <Button
          label="Cancel the match"
          variant="danger"
          onPress={() => onOpen({ type: 'cancel' })}
        />
      )}
    </Sheet>
  );
}

function PartnerSheet({ match, partnerId, onOpen, onClose }: Props & { partnerId: string }) {
  const { userId } = useAccount();
  return (
    <Sheet title="Profile" onClose={onClose}>
      <PartnerPortrait
        match={match}
        userId={userId}
        partner={personIn(match, partnerId)}
        size={240}
      />
      <Button
        label="Block or report"
        icon="shield-checkmark"
        variant="outline"
        compact
        onPress={() => onOpen({ type: 'safety', userId: partnerId })}
      />
    </Sheet>
  );
}

export function ChatOverlay({ overlay, match, onOpen, onClose }: Props & { overlay: Overlay }) {
  switch (overlay.type) {
    case 'menu':
      return <ChatMenu match={match} onOpen={onOpen} onClose={onClose} />;
    case 'cancel':
      return <CancelMatchDialog match={match} onClose={onClose} />;
    case 'partner':
      return (
        <PartnerSheet match={match} partnerId={overlay.userId} onOpen={onOpen} onClose={onClose} />
      );
    case 'safety':
      return (
        <SafetySheet
          match={match}
          userId={overlay.userId}
          messageId={overlay.message?.id}
          onClose={onClose}
        >
          {overlay.message && <CopyRow text={overlay.message.body} onCopied={onClose} />}
        </SafetySheet>
      );
  }
}
