import type { Kind } from '@/core/model/slot';

import type { IconName } from './icon';

/** How lunch and coffee look everywhere. A kind is also the name of its tone. */
export const KINDS: Record<Kind, { label: string; icon: IconName }> = {
  lunch: { label: 'Lunch', icon: 'restaurant' },
  coffee: { label: 'Coffee', icon: 'cafe' },
};
