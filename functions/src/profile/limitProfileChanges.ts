import { isEqual, union } from 'es-toolkit';

import { profileSchema } from '@/core/profile/profileSchema';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { collection, usersIn } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';
import type { Trigger } from '@/functions/src/platform/feature';

export const MAX_CHANGES_A_DAY = 20;

/** Each change is kept by the time of its write, so that a repeated event counts once. */
const changesIn = collection<Expiring & { writeTimes: string[]; resetsAt: Instant }>('rateLimits');

/** A change is copied into the member's matches. The phone writes it, so only a lock can limit that. */
export const limitProfileChanges: Trigger = {
  document: 'users/{userId}',
  async run({ db, now }, { before, after }) {
    if (!before?.exists || !after?.updateTime) return;
    const fields = Object.keys(profileSchema.shape);
    if (fields.every((field) => isEqual(before.get(field), after.get(field)))) return;
    const writeTime = after.updateTime.valueOf();

    await db.runTransaction(async (tx) => {
      const snapshot = await tx.get(changesIn(db).doc(`profileChanges_${after.id}`));
      const stored = snapshot.data();
      const today = stored && stored.resetsAt > now() ? stored : undefined;
      const resetsAt = today?.resetsAt ?? now() + DAY;
      const writeTimes = union(today?.writeTimes ?? [], [writeTime]);

      if (writeTimes.length >= MAX_CHANGES_A_DAY) {
        const user = await tx.get(usersIn(db).doc(after.id));
        if (user.exists) tx.update(user.ref, { profileLockedUntil: resetsAt });
      }
      tx.set(snapshot.ref, { writeTimes, resetsAt, ...expiringAt(resetsAt) });
    });
  },
};
