import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import type { Person } from '@/core/model/user';
import { warnOfUnblocking } from '@/core/safety/unblocking';
import { useNow } from '@/domains/app/useNow';
import { useAnswer } from '@/domains/feedback/useCall';
import { useUnblock } from '@/domains/safety/useBlocks';
import { useMember } from '@/domains/session/member';

export function UnblockDialog({ person, onClose }: { person: Person; onClose: () => void }) {
  const member = useMember();
  const now = useNow();
  const unblock = useUnblock(person);
  const ended = useAnswer('countBlockedMatches', { blockedId: person.id });
  const warning = ended.data && warnOfUnblocking(member, ended.data.count, now);
  // Nobody lifts a block before they have seen what that costs.
  const confirm = ended.hasFailed
    ? { label: 'Try again', onPress: ended.retry }
    : { label: 'Unblock', onPress: unblock.run };

  return (
    <Dialog
      title={`Unblock ${person.displayName}?`}
      message="You can be matched again, and you will see their messages."
      confirm={{ ...confirm, pending: ended.isAsking || unblock.isPending }}
      destructive={warning?.startsBan}
      closeLabel="Keep the block"
      onClose={onClose}
    >
      {ended.hasFailed && (
        <Banner tone="muted" icon="cloud-offline" message="Couldn’t reach Noonish." />
      )}
      {warning && (
        <Banner
          tone={warning.startsBan ? 'danger' : 'muted'}
          icon="warning"
          message={warning.message}
        />
      )}
    </Dialog>
  );
}
