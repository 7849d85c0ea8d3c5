import { contains } from '@/core/geo/bounds';
import { distanceM, type Position } from '@/core/geo/position';
import { METRES_PER_POINT } from '@/core/map/camera';
import type { Region } from '@/core/map/region';
import type { MapResult } from '@/core/map/search';
import { largestTownIn } from '@/core/map/towns';
import type { World } from '@/core/map/world';

/** The picker's pin. It is `unset` for as long as it is only where the map happened to open. */
export type Pin = {
  position: Position;
  precision: 'unset' | 'rough' | 'exact';
  /** How near the map opens on it. */
  metresPerPoint: number;
};

const EUROPE_AND_AFRICA = { lat: 30, lng: 15 };

/** Without streets to look at, a pin stays exact only for a small correction. */
const CORRECTION_M = 300;

export function exactPin({ lat, lng }: Position): Pin {
  return { position: { lat, lng }, precision: 'exact', metresPerPoint: METRES_PER_POINT.street };
}

export function roughPin(position: Position): Pin {
  return { ...exactPin(position), precision: 'rough', metresPerPoint: METRES_PER_POINT.town };
}

export function pinAt({ kind, position }: MapResult): Pin {
  return kind === 'town' ? roughPin(position) : exactPin(position);
}

/** At an office of the company, or else in the phone's time zone, or else over the whole world. */
export function openingPin(office: Position | undefined, world: World, timeZone: string): Pin {
  if (office) return { ...exactPin(office), precision: 'unset' };
  const town = largestTownIn(world, timeZone);
  return {
    position: town ?? EUROPE_AND_AFRICA,
    precision: 'unset',
    metresPerPoint: town ? METRES_PER_POINT.country : METRES_PER_POINT.world,
  };
}

export function draggedPin(pin: Pin, position: Position, regions: Region[]): Pin {
  const hasStreets = regions.some(({ bounds }) => contains(bounds, position));
  const isCorrection =
    pin.precision === 'exact' && distanceM(pin.position, position) <= CORRECTION_M;
  return { ...pin, position, precision: hasStreets || isCorrection ? 'exact' : 'rough' };
}
