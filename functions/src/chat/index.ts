import { onWrite, type Feature } from '@/functions/src/platform/feature';

import { keepLastMessage } from './lastMessage';
import type { StoredMessage } from './messages';

export const chat = {
  triggers: {
    onMessageWritten: onWrite<StoredMessage>(
      'matches/{matchId}/messages/{messageId}',
      async (backend, { before, after }) => {
        const message = after ?? before;
        if (message) await keepLastMessage(backend, message.matchId, after);
      },
    ),
  },
} satisfies Feature;
