import { compact, uniqBy } from 'es-toolkit';

import { useCompany } from '@/domains/company/useCompany';
import { useOwnLocation } from '@/domains/location/useOwnLocation';
import { useMember } from '@/domains/session/member';

import { useRepeats, useSlots } from './useSlots';

/** The name and position of a draft's location, and the others that it could have. */
export function usePlaceChoice(placeId: string | null) {
  const { savedPlaces } = useMember();
  const offices = useCompany().data?.offices ?? [];
  const own = useOwnLocation();
  const posted = [...(useSlots().data ?? []), ...(useRepeats().data ?? [])];
  // A deleted place lives on in its slots.
  const kept = posted.find(({ place }) => place?.id === placeId)?.place;
  const places = uniqBy(compact([...savedPlaces, ...offices, kept]), ({ id }) => id);
  const place = places.find(({ id }) => id === placeId);

  return {
    places,
    isOffice: (id: string) => offices.some((office) => office.id === id),
    name: place?.name ?? 'Your location',
    position: place ?? own.position,
  };
}
