import { onWrite, type Feature } from '@/functions/src/platform/feature';

import { announceBatch, announceMessage } from './announce';
import { retryEmails } from './emails';

export const notices = {
  triggers: {
    announceMessage: onWrite('matches/{matchId}/messages/{messageId}', announceMessage),
    announceBatch: onWrite('matchBatches/{batchId}', announceBatch),
  },
  jobs: [retryEmails],
} satisfies Feature;
