import { onWrite, type Feature } from '@/functions/src/platform/feature';

import { cancelMatch } from './cancelMatch';
import { followProfile } from './cards';
import { findSomeoneElse } from './findSomeoneElse';
import { finishMatches } from './finishMatches';
import { acceptProposal, declineProposal, proposePlace, proposeTime } from './proposals';
import { reportArrival } from './reportArrival';

export const matches = {
  calls: {
    proposeTime,
    proposePlace,
    acceptProposal,
    declineProposal,
    reportArrival,
    cancelMatch,
    findSomeoneElse,
  },
  triggers: { followProfile: onWrite('users/{userId}', followProfile) },
  jobs: [finishMatches],
} satisfies Feature;
