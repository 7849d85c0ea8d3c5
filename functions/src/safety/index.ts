import type { Feature } from '@/functions/src/platform/feature';

import { followBlocks } from './followBlocks';
import { reportMember } from './reportMember';

export const safety = { calls: { reportMember }, triggers: { followBlocks } } satisfies Feature;
