import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { BlockEffects } from '@/components/safety/block-effects';
import { Button } from '@/components/ui/button';
import { InfoRow, LinkRow, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { personIn, type Match } from '@/core/model/match';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useBlock } from '@/domains/safety/useBlocks';

type Props = {
  match: Match;
  userId: string;
  messageId?: string;
  onClose: () => void;
  /** A further row, which comes first. */
  children?: ReactNode;
};

/** Block and Report, for a partner or for one of their messages. */
export function SafetySheet({ match, userId, messageId, onClose, children }: Props) {
  const navigation = useNavigation();
  const person = personIn(match, userId);
  const isBlocked = useBlockedIds().includes(userId);
  const block = useBlock(person, match.id, onClose);
  const [isConfirming, setConfirming] = useState(false);

  function openReport() {
    onClose();
    navigation.navigate('Report', { matchId: match.id, userId, messageId });
  }

  if (isConfirming) {
    return (
      <Sheet title={`Block ${person.displayName}?`} onClose={onClose}>
        <BlockEffects />
        <Button label="Block" variant="danger" pending={block.isPending} onPress={block.run} />
      </Sheet>
    );
  }

  return (
    <Sheet title={person.displayName} onClose={onClose}>
      <RowGroup>
        {children}
        <LinkRow
          icon="flag"
          tone="lunch"
          label={messageId ? 'Report this message' : 'Report'}
          detail="Tell Noonish what happened, in private."
          onPress={openReport}
        />
        {isBlocked ? (
          <InfoRow
            icon="ban"
            tone="muted"
            label="Blocked"
            detail="You can unblock them in Settings."
          />
        ) : (
          <LinkRow
            icon="ban"
            tone="danger"
            label="Block"
            detail="Never be matched with them again."
            onPress={() => setConfirming(true)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
