import { useMemo } from 'react';

import { regions } from '@/assets/maps';
import type { Position } from '@/core/geo/position';
import { readCoordinates } from '@/core/location/coordinates';
import { formatCoordinates, namePlace, type PlaceName } from '@/core/location/placeName';
import { searchRegions, type MapResult } from '@/core/map/search';
import { useCompany } from '@/domains/company/useCompany';

export function usePlaceName({ lat, lng }: Position): PlaceName {
  const offices = useCompany().data?.offices;
  return useMemo(() => namePlace({ lat, lng }, offices ?? [], regions), [lat, lng, offices]);
}

/** What a typed or pasted text points at: coordinates, or else names on the bundled maps. */
export function findPlaces(text: string, near: Position): { places: MapResult[]; error?: string } {
  const reading = readCoordinates(text);
  if (!reading) return { places: searchRegions(regions, text, near) };
  if ('error' in reading) return { places: [], error: reading.error };

  const { position } = reading;
  const name = formatCoordinates(position);
  return { places: [{ id: name, name, detail: 'Coordinates', kind: 'address', position }] };
}
