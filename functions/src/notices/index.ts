import { onWrite, type Feature } from '@/functions/src/platform/feature';

import { announceBatch, announceMessage } from './announce';
import { retryEmails } from './emails';
import { closeAbandonedBatches } from './matchBatches';
import { remindSilentMembers } from './remindSilentMembers';
import { emailUnreadChats } from './unreadEmails';

export const notices = {
  triggers: {
    announceMessage: onWrite('matches/{matchId}/messages/{messageId}', announceMessage),
    announceBatch: onWrite('matchBatches/{batchId}', announceBatch),
  },
  jobs: [closeAbandonedBatches, retryEmails, emailUnreadChats, remindSilentMembers],
} satisfies Feature;
