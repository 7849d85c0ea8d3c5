import { formatISO } from 'date-fns';
import { useState } from 'react';

import { useClockTime } from '@/components/chat/useClockTime';
import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { firstNamesOf } from '@/core/chat/wording';
import { silenceDeadline, silentIdsOf } from '@/core/matches/silence';
import type { Match } from '@/core/model/match';
import { formatDate } from '@/core/time/format';
import { useIsOnline } from '@/domains/app/connection';
import { useNow } from '@/domains/app/useNow';
import { useCall } from '@/domains/feedback/useCall';
import { useAccount } from '@/domains/session/account';

/** Tells a member who has answered when they may stop waiting for those who have not. */
export function SilentPartner({ match }: { match: Match }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const deadline = silenceDeadline(match, useAccount().userId, now);
  const time = useClockTime(deadline ?? now);
  const [isAsking, setAsking] = useState(false);
  const leave = useCall('findSomeoneElse');
  if (deadline === null) return null;

  const silentIds = silentIdsOf(match);
  const names = firstNamesOf(match, silentIds);
  if (now < deadline) {
    const day = formatDate(formatISO(deadline, { representation: 'date' }));
    return (
      <Text variant="small" tone="muted" centered>
        {`With no answer from ${names} by ${time} on ${day}, you can find someone else.`}
      </Text>
    );
  }

  const label = 'Find someone else';
  return (
    <>
      <Banner
        icon="hourglass"
        message={`${names} ${silentIds.length === 1 ? 'has' : 'have'} not answered.`}
        actions={isOnline ? [{ label, onPress: () => setAsking(true) }] : undefined}
      />
      {isAsking && (
        <Dialog
          title="End this match?"
          message="The chat closes, and your slot looks for a new match. This does not count as a cancellation for anybody."
          confirm={{
            label,
            pending: leave.isPending,
            onPress: () => leave.run({ matchId: match.id }),
          }}
          closeLabel="Keep waiting"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
