import { onWrite, type Feature } from '@/functions/src/platform/feature';

import { cancelMatch } from './cancelMatch';
import { followProfile } from './cards';
import { finishMatches } from './finishMatches';
import { acceptProposal, proposePlace, proposeTime } from './proposals';

export const matches = {
  calls: { proposeTime, proposePlace, acceptProposal, cancelMatch },
  triggers: { followProfile: onWrite('users/{userId}', followProfile) },
  jobs: [finishMatches],
} satisfies Feature;
