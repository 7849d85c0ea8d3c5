import type { Feature } from '@/functions/src/platform/feature';

import { listTeams } from './listTeams';
import { countTeams, renameTeam } from './manageTeams';
import { followMergedTeams } from './mergedTeams';

export const profile = {
  calls: { listTeams, countTeams, renameTeam },
  triggers: { followMergedTeams },
} satisfies Feature;
