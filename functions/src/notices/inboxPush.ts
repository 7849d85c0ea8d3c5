import type { Firestore } from 'firebase-admin/firestore';

import type { Notice, PushSender } from '@/core/model/push';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';

const RETENTION_MS = 30 * DAY;

export const noticesIn = collection<Notice & Expiring>('notices');

/** Push without a vendor: a notice goes into the member's inbox, which their app listens to. */
export function createInboxPush(db: Firestore, now: () => Instant): PushSender {
  return {
    async send(userId, payload) {
      const ref = noticesIn(db).doc(`${userId}_${payload.id}`);
      await db.runTransaction(async (tx) => {
        if ((await tx.get(ref)).exists) return;
        const createdAt = now();
        tx.create(ref, {
          userId,
          payload,
          read: false,
          createdAt,
          ...expiringAt(createdAt + RETENTION_MS),
        });
      });
    },
  };
}
