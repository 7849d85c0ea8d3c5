import { useMemo } from 'react';

import { regions } from '@/assets/maps';
import { world } from '@/assets/world';
import type { Position } from '@/core/geo/position';
import { readCoordinates } from '@/core/location/coordinates';
import {
  formatCoordinates,
  nameNearby,
  namePlace,
  type PlaceName,
} from '@/core/location/placeName';
import { searchAtlas, type MapResult } from '@/core/map/search';
import { useCompany } from '@/domains/company/useCompany';

const atlas = { regions, world };

export function usePlaceName({ lat, lng }: Position): PlaceName {
  const offices = useCompany().data?.offices;
  return useMemo(() => namePlace({ lat, lng }, offices ?? [], atlas), [lat, lng, offices]);
}

/** For Home, which opens at start-up and so must not load the world's towns. */
export function useNearbyName({ lat, lng }: Position): string | undefined {
  const offices = useCompany().data?.offices;
  return useMemo(() => nameNearby({ lat, lng }, offices ?? [], regions), [lat, lng, offices]);
}

/** What a typed or pasted text points at: coordinates, or else names on the bundled maps. */
export function findPlaces(text: string, near: Position): { places: MapResult[]; error?: string } {
  const reading = readCoordinates(text);
  if (!reading) return { places: searchAtlas(atlas, text, near) };
  if ('error' in reading) return { places: [], error: reading.error };

  const { position } = reading;
  const name = formatCoordinates(position);
  return { places: [{ id: name, name, detail: 'Coordinates', kind: 'address', position }] };
}
