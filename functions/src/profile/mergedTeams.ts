import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '@/core/model/user';
import { mergedNameOf, type Merge } from '@/core/profile/teams';
import { collection, usersIn } from '@/functions/src/platform/collections';
import { onWrite } from '@/functions/src/platform/feature';

/** The team names that a company's admins have replaced, by company id. */
export const teamMergesIn = collection<{ merges: Merge[] }>('teamMerges');

export async function readMerges(db: Firestore, companyId: string): Promise<Merge[]> {
  return (await teamMergesIn(db).doc(companyId).get()).data()?.merges ?? [];
}

/** Moves a member who has typed a replaced name to the team that it leads to. */
export const followMergedTeams = onWrite<User>('users/{userId}', async ({ db }, change) => {
  const { before, after } = change;
  if (!before || !after) return;
  if (before.team === after.team && before.status === after.status) return;
  const merges = await readMerges(db, after.companyId);
  if (!mergedNameOf(merges, after.team)) return;

  await db.runTransaction(async (tx) => {
    const user = await tx.get(usersIn(db).doc(after.id));
    const team = mergedNameOf(merges, user.data()?.team ?? '');
    if (team) tx.update(user.ref, { team });
  });
});
