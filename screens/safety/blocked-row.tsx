import { format } from 'date-fns';
import { useState } from 'react';

import { PersonRow } from '@/components/settings/person-row';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { BLOCK_SETTLES_AFTER_MS, type Block } from '@/core/model/block';
import { personIn } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';
import { useMatch } from '@/domains/matches/useMatches';
import { useUnblock } from '@/domains/safety/useBlocks';

const EFFECTS = 'You can be matched again, and you will see their messages.';
const WARNING = 'Any match that this block ended then counts as a cancellation of yours.';

export function BlockedRow({ block: { blockedId, matchId, createdAt } }: { block: Block }) {
  const { data: match } = useMatch(matchId);
  const person = match
    ? personIn(match, blockedId)
    : { id: blockedId, displayName: 'A member', photoUrl: null };
  const isSettled = useNow() >= createdAt + BLOCK_SETTLES_AFTER_MS;
  const [isAsking, setAsking] = useState(false);
  const unblock = useUnblock(person);

  return (
    <PersonRow person={person} detail={`Blocked ${format(createdAt, 'd MMM yyyy')}`}>
      <Button
        label="Unblock"
        spokenLabel={`Unblock ${person.displayName}`}
        variant="tinted"
        compact
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Unblock ${person.displayName}?`}
          message={isSettled ? EFFECTS : `${EFFECTS} ${WARNING}`}
          confirm={{ label: 'Unblock', onPress: unblock.run, pending: unblock.isPending }}
          closeLabel="Keep the block"
          onClose={() => setAsking(false)}
        />
      )}
    </PersonRow>
  );
}
