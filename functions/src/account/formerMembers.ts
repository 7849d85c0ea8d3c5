import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { FormerMember } from '@/core/model/formerMember';
import { BAN } from '@/core/slots/ban';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { formerMembersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { keyedHash } from '@/functions/src/platform/keyedHash';
import { forEachDocument } from '@/functions/src/platform/paging';
import { readQueries } from '@/functions/src/platform/queries';
import { flagsIn } from '@/functions/src/ratings/collections';
import { blocksOn, moveBlock } from '@/functions/src/safety/blocks';
import { reportsIn } from '@/functions/src/safety/reports';

/** As long as a cancellation counts, which is also time enough for a late block or report. */
export const FORMER_MEMBER_RETENTION_MS = BAN.withinDays * DAY;

/** What an address's deleted accounts leave to its next one. `passTo` only writes. */
export async function readInheritedRestrictions(tx: Transaction, backend: Backend, email: string) {
  const { db } = backend;
  const ofAddress = formerMembersIn(db).where('addressKey', '==', keyedHash(backend, email));
  const formers = dataOf(await tx.get(ofAddress));
  const blocks = await readQueries(
    formers.map(({ id }) => blocksOn(db, id)),
    tx,
  );

  return {
    restrictions: formers.find(({ successorId }) => successorId === null)?.standing,
    passTo(successorId: string) {
      for (const { id } of formers) tx.update(formerMembersIn(db).doc(id), { successorId });
      for (const block of blocks) moveBlock(tx, db, block, successorId);
    },
  };
}

async function isStillNeeded(db: Firestore, { id, standing, successorId }: FormerMember) {
  if (successorId === null && standing.status !== 'active') return true;
  const reasons = await Promise.all([
    blocksOn(db, id).limit(1).get(),
    flagsIn(db).where('userId', '==', id).limit(1).get(),
    reportsIn(db).where('aboutId', '==', id).where('resolvedAt', '==', null).limit(1).get(),
    // An older record of the same person leads here.
    formerMembersIn(db).where('successorId', '==', id).limit(1).get(),
  ]);
  return reasons.some(({ empty }) => !empty);
}

/** Forgets each former member who has no restriction, block, flag or open report left. */
export function forgetFormerMembers(backend: Backend, deadline: Instant): Promise<void> {
  const { db, now } = backend;
  const query = formerMembersIn(db).where('reviewAt', '<=', now());
  return forEachDocument(backend, { query, deadline }, async (doc) => {
    if (await isStillNeeded(db, doc.data()))
      await doc.ref.update({ reviewAt: now() + FORMER_MEMBER_RETENTION_MS });
    else await doc.ref.delete();
  });
}
