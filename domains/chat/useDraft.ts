import { useStore } from 'zustand';

import { readDraft } from '@/core/chat/draft';
import { textMessageId } from '@/core/model/message';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { perAccount, useAccount } from '@/domains/session/account';

import { createDrafts, draftSchema } from './drafts';
import { useOutbox } from './useOutbox';

const useDrafts = perAccount(({ storage }) =>
  createDrafts(storage.value('drafts', draftSchema.array())),
);

export function useDraft(matchId: string) {
  const { newId, now } = useServices();
  const { userId } = useAccount();
  const { outbox } = useOutbox();
  const drafts = useDrafts();
  const text = useStore(drafts.store, () => drafts.textOf(matchId));

  function change(typed: string) {
    drafts.setText(matchId, typed);
    drafts.save();
  }

  const send = useAction(async () => {
    const { body } = readDraft(drafts.textOf(matchId));
    if (!body) return;
    // The field empties at once, but the phone keeps the draft until it has stored the message.
    drafts.setText(matchId, '');
    try {
      const id = textMessageId(newId());
      await outbox.add({ id, matchId, senderId: userId, body, writtenAt: now() });
    } catch (error) {
      drafts.setText(matchId, body + drafts.textOf(matchId));
      throw error;
    }
    drafts.save();
  });

  return { text, change, send: send.run };
}
