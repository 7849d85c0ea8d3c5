import { hash, randomInt } from 'node:crypto';

import { mapValues } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { DAY, HOUR } from '@/core/time/durations';
import { dateAt } from '@/core/time/zones';
import { memberCall } from '@/functions/src/platform/calls';
import { expiringAt } from '@/functions/src/platform/documents';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { errorReportsIn, usageIn } from './collections';

const LIMIT = {
  name: 'sendDiagnostics',
  uses: 30,
  windowMs: HOUR,
  message: 'Try again in an hour.',
};
const RETENTION_MS = 90 * DAY;

// A day's counts are spread out, as one document takes only about a write a second.
const SHARDS = 20;

export const sendDiagnostics = memberCall(
  'sendDiagnostics',
  async (backend, member, { build, counts, errors }) => {
    if (!member.sharesDiagnostics) return;
    await enforceRateLimit(backend, member.id, LIMIT);

    const { db, now } = backend;
    const date = dateAt(now(), 'UTC');
    // Only the day is stored, as an exact time could be traced to whoever was active then.
    const today = { date, ...expiringAt(Date.parse(date) + RETENTION_MS) };
    const batch = db.batch();

    // Merging an empty map would replace the stored one.
    if (Object.keys(counts).length > 0) {
      batch.set(
        usageIn(db).doc(`${date}_${randomInt(SHARDS)}`),
        { ...today, counts: mapValues(counts, (count = 0) => FieldValue.increment(count)) },
        { merge: true },
      );
    }
    for (const error of errors) {
      batch.set(
        errorReportsIn(db).doc(hash('sha256', JSON.stringify([date, build, error]))),
        { ...today, ...error, build, count: FieldValue.increment(1) },
        { merge: true },
      );
    }
    await batch.commit();
  },
);
