import type { AreaLayer, Layer, LineLayer, NameKind } from '@/core/map/region';
import { VENUE_CATEGORIES } from '@/core/model/venue';

import { namesOf, type OsmFeature, type Tags } from './feature';

/** Fits a feature that has any one of these tags, with a listed value or with `ANY`. */
type TagRule = Record<string, readonly string[]>;
const ANY = ['*'];

const WATER = { natural: ['water'], waterway: ['riverbank', 'dock'], landuse: ['reservoir'] };
const GREEN = {
  leisure: ['park', 'garden', 'pitch', 'playground', 'dog_park', 'golf_course'],
  landuse: ['grass', 'forest', 'meadow', 'cemetery', 'recreation_ground', 'village_green'],
  natural: ['wood', 'scrub', 'grassland', 'heath'],
};

/** Out of sight, or drawn already as part of a street. */
const NOT_DRAWN = {
  tunnel: ['yes', 'culvert'],
  location: ['underground'],
  indoor: ANY,
  footway: ['sidewalk', 'crossing', 'traffic_island', 'link'],
  service: ['parking_aisle', 'driveway'],
};

const AREAS: [AreaLayer, TagRule][] = [
  ['building', { building: ANY }],
  ['water', WATER],
  ['park', GREEN],
  ['island', { man_made: ['pier'] }],
  ['plaza', { place: ['square'] }],
];

const LINES: [LineLayer, TagRule][] = [
  ['highway', { highway: ['motorway', 'trunk'] }],
  ['avenue', { highway: ['primary', 'secondary'] }],
  ['street', { highway: ['tertiary', 'residential', 'unclassified', 'living_street', 'busway'] }],
  ['street', { highway: ['motorway_link', 'trunk_link', 'primary_link', 'secondary_link'] }],
  ['lane', { highway: ['pedestrian', 'service', 'tertiary_link'] }],
  ['footpath', { highway: ['footway', 'path', 'steps', 'track'] }],
  ['rail', { railway: ['rail', 'light_rail', 'subway', 'monorail', 'narrow_gauge'] }],
  ['stream', { waterway: ['river', 'stream', 'canal'] }],
];

const PLACES: [NameKind, TagRule][] = [
  ['food', { amenity: VENUE_CATEGORIES }],
  ['station', { railway: ['station', 'halt'] }],
  ['district', { place: ['suburb', 'quarter', 'neighbourhood', 'village'] }],
  ['water', { natural: ['water', 'bay', 'strait'] }],
  ['park', { leisure: ['park'], landuse: ['cemetery'] }],
  [
    'landmark',
    {
      tourism: ['museum', 'attraction'],
      amenity: ['university', 'hospital', 'townhall', 'library', 'theatre', 'marketplace'],
      shop: ['mall', 'department_store'],
      place: ['square'],
    },
  ],
  ['office', { office: ANY, building: ANY, amenity: ['coworking_space'], tourism: ['hotel'] }],
];

function fits(tags: Tags, rule: TagRule): boolean {
  return Object.entries(rule).some(([key, values]) => {
    const value = tags[key] ?? 'no';
    return values === ANY ? value !== 'no' : values.includes(value);
  });
}

function firstFit<Name>(tags: Tags, rules: [Name, TagRule][]): Name | undefined {
  return rules.find(([, rule]) => fits(tags, rule))?.[0];
}

export function layerOf({ geometry, properties: tags }: OsmFeature): Layer | undefined {
  if (geometry.type === 'Point' || fits(tags, NOT_DRAWN)) return undefined;
  return geometry.type === 'LineString' ? firstFit(tags, LINES) : firstFit(tags, AREAS);
}

export function nameKindOf(feature: OsmFeature): NameKind | undefined {
  if (!namesOf(feature.properties).name) return undefined;
  if (feature.geometry.type !== 'LineString') return firstFit(feature.properties, PLACES);
  const layer = layerOf(feature);
  if (layer === 'highway' || layer === 'avenue') return 'avenue';
  return layer === 'street' || layer === 'lane' ? 'street' : undefined;
}
