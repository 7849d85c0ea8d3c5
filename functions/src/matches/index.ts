import { onWrite, type Feature } from '@/functions/src/platform/feature';

import { followProfile } from './cards';
import { finishMatches } from './finishMatches';
import { acceptProposal, proposePlace, proposeTime } from './proposals';

export const matches = {
  calls: { proposeTime, proposePlace, acceptProposal },
  triggers: { followProfile: onWrite('users/{userId}', followProfile) },
  jobs: [finishMatches],
} satisfies Feature;
