import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { Team } from '@/core/profile/teams';
import { activeMembersOf } from '@/functions/src/company/activeMembers';
import { dataOf } from '@/functions/src/platform/documents';

const MAX_PAGES = 100;

/**
 * Each way in which a company's members spell a team, with how many do. Each page starts past the
 * last spelling seen, so the cost follows the teams, not the headcount.
 */
export function readSpellings(db: Firestore, companyId: string, pageSize: number) {
  const members = activeMembersOf(db, companyId);

  async function readAfter(seen: string, pagesLeft: number): Promise<Team[]> {
    const page = await members.orderBy('team').startAfter(seen).limit(pageSize).get();
    const names = dataOf(page).map(({ team }) => team);
    const spellings = uniq(names).map((name) => ({
      name,
      memberCount: names.filter((other) => other === name).length,
    }));
    const last = names[pageSize - 1];
    if (last === undefined) return spellings;

    // The page may have ended in the middle of its last spelling.
    const [ofLast, later] = await Promise.all([
      members.where('team', '==', last).count().get(),
      pagesLeft > 1 ? readAfter(last, pagesLeft - 1) : [],
    ]);
    return [...spellings.with(-1, { name: last, memberCount: ofLast.data().count }), ...later];
  }

  return readAfter('', MAX_PAGES);
}
