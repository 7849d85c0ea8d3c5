import type { Feature } from '@/functions/src/platform/feature';

import { deleteAccount, finishDeletions } from './deleteAccount';
import { forgetFormerMembers } from './formerMembers';

export const account = {
  calls: { deleteAccount },
  jobs: [finishDeletions, forgetFormerMembers],
} satisfies Feature;
