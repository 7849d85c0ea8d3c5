import { boundsAround } from '@/core/geo/bounds';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

/** A region 2 km across, around the middle of Helsinki. */
export function aRegion({ places = [], addresses = [], center = HELSINKI } = {}) {
  return {
    name: 'Town',
    bounds: boundsAround(center, 1000),
    tiles: { near: jest.fn(() => ({})), middle: jest.fn(() => ({})), far: jest.fn(() => ({})) },
    names: () => ({ places, addresses }),
  };
}

export function aPlace(name, kind, { north = 0, english = '' } = {}) {
  const { lat, lng } = metresNorth(north);
  return [name, english, kind, lat, lng];
}
