import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '@/core/model/user';
import { teamKey } from '@/core/profile/teamKey';
import { joinSpellings, withMerge } from '@/core/profile/teams';
import { HOUR } from '@/core/time/durations';
import { activeMembersOf } from '@/functions/src/company/activeMembers';
import { adminCall } from '@/functions/src/company/adminCall';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';
import { WRITES_A_BATCH } from '@/functions/src/platform/writeInBatches';

import { teamMergesIn } from './mergedTeams';
import { readSpellings } from './readSpellings';

const PAGE_SIZE = 100;
const LIMIT = {
  name: 'manageTeams',
  uses: 300,
  windowMs: HOUR,
  message: 'That was too many changes to teams. Try again in an hour.',
};

async function readSpellingsFor(backend: Backend, admin: User) {
  await enforceRateLimit(backend, admin.id, LIMIT);
  return readSpellings(backend.db, admin.companyId, PAGE_SIZE);
}

export const countTeams = adminCall('countTeams', async (backend, admin) => ({
  teams: joinSpellings(await readSpellingsFor(backend, admin)),
}));

async function respell(db: Firestore, companyId: string, from: string, to: string): Promise<void> {
  const members = activeMembersOf(db, companyId).where('team', '==', from).limit(WRITES_A_BATCH);
  const moved = await db.runTransaction(async (tx) => {
    const { docs } = await tx.get(members);
    for (const { ref } of docs) tx.update(ref, { team: to });
    return docs.length;
  });
  if (moved === WRITES_A_BATCH) await respell(db, companyId, from, to);
}

/** If another team has the new name, the two become one. */
export const renameTeam = adminCall('renameTeam', async (backend, admin, { from, to }) => {
  const { db } = backend;
  const spellings = await readSpellingsFor(backend, admin);
  await db.runTransaction(async (tx) => {
    const stored = await tx.get(teamMergesIn(db).doc(admin.companyId));
    tx.set(stored.ref, { merges: withMerge(stored.data()?.merges ?? [], from, to) });
  });

  const keys = [teamKey(from), teamKey(to)];
  const stale = spellings.filter(({ name }) => name !== to && keys.includes(teamKey(name)));
  await attemptEach(stale, ({ name }) => respell(db, admin.companyId, name, to), { atOnce: 1 });
});
