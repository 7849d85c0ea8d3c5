import { Dialog } from '@/components/ui/dialog';
import { partnersOf, type Match } from '@/core/model/match';
import { formatDate } from '@/core/time/format';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';

import { CancellationWarning } from './cancellation-warning';

type Props = { match: Match; onClose: () => void; title?: string };

export function CancelMatchDialog({ match, onClose, title = 'Cancel this match?' }: Props) {
  const [partner, ...others] = partnersOf(match, useMember().id);
  const who = partner && others.length === 0 ? partner.displayName : 'The others';
  const cancel = useCall('cancelMatch', {
    onDone() {
      showSuccess('Match cancelled');
      onClose();
    },
    onRefused({ message }) {
      showFailure(message);
      onClose();
    },
  });

  return (
    <Dialog
      title={title}
      message={`The ${match.kind} is off for everyone and the chat closes. ${who} will be told. You won’t be matched with each other again on ${formatDate(match.date)}.`}
      confirm={{
        label: 'Cancel the match',
        pending: cancel.isPending,
        onPress: () => cancel.run({ matchId: match.id }),
      }}
      destructive
      closeLabel="Keep the match"
      onClose={onClose}
    >
      <CancellationWarning />
    </Dialog>
  );
}
