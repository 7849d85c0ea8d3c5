import type { Slot } from '@/core/model/slot';
import type { Site } from '@/core/model/user';

/** Where a slot or a repeat is. Nothing else decides that. */
export function siteOf({ place }: Pick<Slot, 'place'>, owner: Site): Site {
  const { lat, lng, timeZone } = place ?? owner;
  return { lat, lng, timeZone };
}
