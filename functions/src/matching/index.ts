import type { Feature } from '@/functions/src/platform/feature';

import { closeAbandonedBatches } from './batches';
import { countFits, explainSlot } from './hints';
import { matchDueSlots } from './matchDueSlots';

export const matching = {
  calls: { countFits, explainSlot },
  jobs: [matchDueSlots, closeAbandonedBatches],
} satisfies Feature;
