import type { AreaLayer, Layer, LineLayer, NameKind } from '@/core/map/region';
import type { VenueCategory } from '@/core/model/venue';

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

const VENUES: [VenueCategory, TagRule][] = [
  ['canteen', { amenity: ['canteen'], fast_food: ['cafeteria'] }],
  ['restaurant', { amenity: ['restaurant'] }],
  ['cafe', { amenity: ['cafe'] }],
  ['fast_food', { amenity: ['fast_food'] }],
  ['food_court', { amenity: ['food_court'] }],
  ['bakery', { shop: ['bakery', 'pastry'] }],
  ['pub', { amenity: ['pub', 'biergarten'] }],
];
const SERVES_FOOD = { food: ANY, cuisine: ANY, lunch: ANY };
const NOT_PUBLIC = { access: ['private', 'employees'] };

const PLACES: [NameKind, TagRule][] = [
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

export function venueCategoryOf(tags: Tags): VenueCategory | undefined {
  if (fits(tags, NOT_PUBLIC)) return undefined;
  const category = firstFit(tags, VENUES);
  return category === 'pub' && !fits(tags, SERVES_FOOD) ? undefined : category;
}

export function nameKindOf(feature: OsmFeature): NameKind | undefined {
  const { geometry, properties: tags } = feature;
  if (!namesOf(tags).name) return undefined;
  if (geometry.type !== 'LineString')
    return venueCategoryOf(tags) ? 'food' : firstFit(tags, PLACES);
  const layer = layerOf(feature);
  if (layer === 'highway' || layer === 'avenue') return 'avenue';
  return layer === 'street' || layer === 'lane' ? 'street' : undefined;
}

/** What `osmium tags-filter` takes to keep all that can be a venue. */
export const VENUE_FILTERS = VENUES.flatMap(([, rule]) =>
  Object.entries(rule).map(([key, values]) => `${key}=${values.join(',')}`),
);
