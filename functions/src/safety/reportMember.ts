import type { Firestore } from 'firebase-admin/firestore';

import { Refusal } from '@/core/refusal';
import { DAY } from '@/core/time/durations';
import { messagesIn } from '@/functions/src/chat/messages';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import { memberCall } from '@/functions/src/platform/calls';
import { claimId } from '@/functions/src/platform/claimId';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { reportsIn } from './reports';

const LIMIT = {
  name: 'reportMember',
  uses: 20,
  windowMs: DAY,
  message: 'That is all the reports for today. If it is urgent, write to support.',
};

async function quoteOf(db: Firestore, matchId: string, messageId: string, senderId: string) {
  const message = (await messagesIn(db, matchId).doc(messageId).get()).data();
  if (message?.senderId !== senderId) {
    throw new Refusal('not-found', 'That message is no longer there.');
  }
  return message.type === 'place' ? message.payload.place.name : message.body;
}

export const reportMember = memberCall('reportMember', async (backend, member, input) => {
  const { db, now } = backend;
  const { reportId, userId: aboutId, matchId, messageId, reason, note } = input;

  const match = await readOwnMatch(db, db, { matchId, userId: member.id });
  if (aboutId === member.id || !match.memberIds.includes(aboutId)) {
    throw new Refusal('invalid-argument', 'You can report only people you were matched with.');
  }
  const quote = messageId && (await quoteOf(db, matchId, messageId, aboutId));
  await enforceRateLimit(backend, member.id, LIMIT);

  await db.runTransaction(async (tx) => {
    const claim = { pickedId: reportId, userId: member.id, authorField: 'reporterId' } as const;
    const { id, isRetry } = await claimId(tx, reportsIn(db), claim);
    const earlier = isRetry ? (await tx.get(reportsIn(db).doc(id))).data() : undefined;
    // One that was changed after a lost reply replaces the first, and is open again.
    if (earlier?.reason === reason && earlier.note === note) return;
    const report = { id, reporterId: member.id, aboutId, matchId, quote, reason, note };
    tx.set(reportsIn(db).doc(id), { ...report, resolvedAt: null, createdAt: now() });
  });
});
