import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { complaintSchema, type Complaint } from '@/core/safety/report';
import { useServices } from '@/domains/app/services';
import { showSuccess } from '@/domains/feedback/toasts';
import { useAction } from '@/domains/feedback/useAction';
import { useAccount } from '@/domains/session/account';
import { call } from '@/services/firebase/requests';
import { addBlock } from '@/services/repositories/blocks';

type Subject = { matchId: string; userId: string; messageId?: string };

export function useReportForm({ matchId, userId, messageId }: Subject, onSent: () => void) {
  const { firebase, newId } = useServices();
  const { userId: blockerId } = useAccount();
  const [reportId] = useState(() => newId());
  const [alsoBlocks, setAlsoBlocks] = useState(false);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(complaintSchema),
    defaultValues: { note: '' },
  });
  const { field: reason } = useController({ control, name: 'reason' });

  const send = useAction(
    async (complaint: Complaint) => {
      const subject = { reportId, matchId, userId, messageId: messageId ?? null };
      await call(firebase, 'reportMember', { ...subject, ...complaint });
      if (alsoBlocks) await addBlock(firebase, { blockerId, blockedId: userId, matchId });
    },
    {
      onDone() {
        onSent();
        showSuccess('Thank you. Your report is with our moderators.');
      },
    },
  );

  return {
    control,
    reason: {
      value: reason.value,
      onChange: reason.onChange,
      error: formState.errors.reason?.message,
    },
    alsoBlocks,
    setAlsoBlocks,
    hasNote: formState.dirtyFields.note === true,
    isSending: send.isPending,
    submit: () => void handleSubmit((complaint) => send.run(complaint))(),
  };
}
