import { uniqBy } from 'es-toolkit';

import { nameKey } from '@/core/text/tidy';
import { HOUR } from '@/core/time/durations';
import { memberCall } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

const PAGE_SIZE = 10;
const MAX_PAGES = 100;
const LIMIT = { name: 'listTeams', uses: 30, windowMs: HOUR, message: 'Try again in an hour.' };

/** Each page starts past the last team seen, so the cost follows the teams, not the headcount. */
export const listTeams = memberCall('listTeams', async (backend, member) => {
  await enforceRateLimit(backend, member.id, LIMIT);
  const colleagues = usersIn(backend.db)
    .where('companyId', '==', member.companyId)
    .where('status', '==', 'active')
    .orderBy('team')
    .limit(PAGE_SIZE);

  const teams: string[] = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const page = dataOf(await colleagues.startAfter(teams.at(-1) ?? '').get());
    teams.push(...page.map(({ team }) => team));
    if (page.length < PAGE_SIZE) break;
  }
  return { teams: uniqBy(teams, nameKey) };
});
