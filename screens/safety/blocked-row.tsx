import { format } from 'date-fns';
import { useState } from 'react';

import { PersonRow } from '@/components/settings/person-row';
import { Button } from '@/components/ui/button';
import type { Block } from '@/core/model/block';
import { personIn } from '@/core/model/match';
import { useMatch } from '@/domains/matches/useMatches';

import { UnblockDialog } from './unblock-dialog';

export function BlockedRow({ block: { blockedId, matchId, createdAt } }: { block: Block }) {
  const { data: match } = useMatch(matchId);
  const person = match
    ? personIn(match, blockedId)
    : { id: blockedId, displayName: 'A member', photoUrl: null };
  const [isAsking, setAsking] = useState(false);

  return (
    <PersonRow person={person} detail={`Blocked ${format(createdAt, 'd MMM yyyy')}`}>
      <Button
        label="Unblock"
        spokenLabel={`Unblock ${person.displayName}`}
        variant="tinted"
        compact
        onPress={() => setAsking(true)}
      />
      {isAsking && <UnblockDialog person={person} onClose={() => setAsking(false)} />}
    </PersonRow>
  );
}
