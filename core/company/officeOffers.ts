import type { OwnLocation } from '@/core/location/ownLocation';
import type { Office } from '@/core/model/company';

import { officeAt } from './offices';

const MAX_OFFERS = 2;

/** Why a member can't offer their location as an office, or null if they can. */
export function whyNotOffer(
  location: OwnLocation,
  offices: Office[],
  offered: number,
): string | null {
  if (location.source !== 'manual') return 'Pin your location first.';
  if (location.isRough) return 'Set the exact place of your location first.';
  const listed = officeAt(location.position, offices);
  if (listed) return `This place is already listed as ${listed.name}.`;
  return offered < MAX_OFFERS ? null : `You can share ${MAX_OFFERS} offices. Remove one first.`;
}
