import type { Feature } from '@/functions/src/platform/feature';

import { countFits, explainSlot } from './hints';
import { matchDueSlots } from './matchDueSlots';

export const matching = {
  calls: { countFits, explainSlot },
  jobs: [matchDueSlots],
} satisfies Feature;
