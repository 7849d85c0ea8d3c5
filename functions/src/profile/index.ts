import type { Feature } from '@/functions/src/platform/feature';

import { avoidAddress } from './avoidAddress';
import { limitProfileChanges } from './limitProfileChanges';
import { listTeams } from './listTeams';
import { countTeams, renameTeam } from './manageTeams';
import { followMergedTeams } from './mergedTeams';

export const profile = {
  calls: { avoidAddress, listTeams, countTeams, renameTeam },
  triggers: { followMergedTeams, limitProfileChanges },
} satisfies Feature;
