import { chunk, isEqual, pick } from 'es-toolkit';
import { FieldPath, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { memberCard } from '@/core/matches/memberCard';
import type { Match } from '@/core/model/match';
import type { User } from '@/core/model/user';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { companiesIn, matchesIn, usersIn } from '@/functions/src/platform/collections';
import { readAll, required } from '@/functions/src/platform/documents';
import type { Change } from '@/functions/src/platform/feature';

const ON_A_CARD = ['displayName', 'team', 'title', 'photoUrl', 'tags', 'companyId'] as const;
const MATCHES_A_TRANSACTION = 100;

function rewriteCards(db: Firestore, userId: string, refs: DocumentReference<Match>[]) {
  return db.runTransaction(async (tx) => {
    const user = (await tx.get(usersIn(db).doc(userId))).data();
    if (user?.status !== 'active') return;
    const card = memberCard(user, required(await tx.get(companiesIn(db).doc(user.companyId))));

    for (const { id, cards } of await readAll(tx, refs)) {
      // A card that is gone was erased with its account, and must not come back.
      const isStale = userId in cards && !isEqual(cards[userId], card);
      if (isStale) tx.update(matchesIn(db).doc(id), new FieldPath('cards', userId), card);
    }
  });
}

/** Brings a member's card up to date in all their matches. */
export async function refreshCards(db: Firestore, userId: string): Promise<void> {
  const { docs } = await matchesIn(db).where('memberIds', 'array-contains', userId).select().get();
  const refs = docs.map(({ id }) => matchesIn(db).doc(id));
  await attemptEach(chunk(refs, MATCHES_A_TRANSACTION), (part) => rewriteCards(db, userId, part));
}

export async function followProfile({ db }: Backend, { before, after }: Change<User>) {
  if (!before || !after || isEqual(pick(before, ON_A_CARD), pick(after, ON_A_CARD))) return;
  await refreshCards(db, after.id);
}
