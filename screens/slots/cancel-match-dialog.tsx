import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { cancellationNoteSchema } from '@/core/chat/draft';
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
  const [note, setNote] = useState('');
  const error = cancellationNoteSchema.safeParse(note).error?.issues[0]?.message;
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
      message={`The ${match.kind} is cancelled for everyone and the chat closes. ${who} will be told. You won’t be matched with each other again on ${formatDate(match.date)}.`}
      confirm={{
        label: 'Cancel the match',
        pending: cancel.isPending,
        onPress: () => {
          if (!error) cancel.run({ matchId: match.id, note });
        },
      }}
      destructive
      closeLabel="Keep the match"
      onClose={onClose}
    >
      <Field
        label="Message (optional)"
        placeholder="Sorry, I have a meeting"
        value={note}
        onChangeText={setNote}
        error={error}
        enterKeyHint="done"
      />
      <CancellationWarning />
    </Dialog>
  );
}
