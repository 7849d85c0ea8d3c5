import { joinSpellings } from '@/core/profile/teams';
import { HOUR } from '@/core/time/durations';
import { memberCall } from '@/functions/src/platform/calls';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { readMerges } from './mergedTeams';
import { readSpellings } from './readSpellings';

const PAGE_SIZE = 10;
const LIMIT = { name: 'listTeams', uses: 30, windowMs: HOUR, message: 'Try again in an hour.' };

export const listTeams = memberCall('listTeams', async (backend, { id, companyId }) => {
  await enforceRateLimit(backend, id, LIMIT);
  const [spellings, merges] = await Promise.all([
    readSpellings(backend.db, companyId, PAGE_SIZE),
    readMerges(backend.db, companyId),
  ]);
  return { teams: joinSpellings(spellings).map(({ name }) => name), merges };
});
