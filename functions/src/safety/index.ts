import type { Feature } from '@/functions/src/platform/feature';

import { countBlockedMatches } from './countBlockedMatches';
import { followBlocks } from './followBlocks';
import { reportMember } from './reportMember';

export const safety = {
  calls: { countBlockedMatches, reportMember },
  triggers: { followBlocks },
} satisfies Feature;
