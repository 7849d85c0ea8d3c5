import { intersects, type Bounds } from '@/core/geo/bounds';
import type { Detail, Names, Tiles } from '@/core/map/region';
import type { Venue } from '@/core/model/venue';
import { Refusal } from '@/core/refusal';
import type { CalendarDate } from '@/core/time/types';

import { layerOf, venueCategoryOf } from './classify';
import { mergeDuplicates } from './duplicates';
import { boundsOf, namesOf, type OsmFeature } from './feature';
import { listNames } from './listings';
import { regionBounds, requireDistrictSize, type GivenBounds } from './regionBounds';
import { seaShapes } from './sea';
import { isOfUse, surveyOf } from './survey';
import { cutTiles } from './tiles';
import { listVenues } from './venues';

type Features = AsyncIterable<OsmFeature> | Iterable<OsmFeature>;

const WHOLE_WORLD = { west: -180, south: -90, east: 180, north: 90 };

export type BuiltRegion = {
  bounds: Bounds;
  tiles: Record<Detail, Tiles>;
  names: Names;
  venues: Venue[];
  skipped: { outside: number; unused: number; namelessVenues: number; duplicateVenues: number };
};

function isNamelessVenue({ geometry, properties: tags }: OsmFeature): boolean {
  const isVenue = venueCategoryOf(tags) !== undefined;
  return isVenue && geometry.type !== 'LineString' && !namesOf(tags).name;
}

/** Drops each needless feature as it comes, so that memory follows the region, not the file. */
async function sift(features: Features, bounds: Bounds | undefined) {
  const kept: OsmFeature[] = [];
  const buildings: Bounds[] = [];
  const skipped = { outside: 0, unused: 0, namelessVenues: 0 };
  for await (const feature of features) {
    const extent = boundsOf([feature.geometry]);
    if (layerOf(feature) === 'building') buildings.push(extent);
    if (bounds && !intersects(bounds, extent)) {
      skipped.outside++;
      continue;
    }
    if (isNamelessVenue(feature)) skipped.namelessVenues++;
    if (isOfUse(feature)) kept.push(feature);
    else skipped.unused++;
  }
  return { kept, buildings, skipped };
}

export async function buildRegion(
  features: Features,
  given: GivenBounds,
  dataDate: CalendarDate | null = null,
): Promise<BuiltRegion> {
  const wanted = given.chosen ?? given.stated;
  if (wanted) requireDistrictSize(wanted);
  const { kept, buildings, skipped } = await sift(features, wanted);
  const bounds = regionBounds(given, buildings);

  const found = surveyOf(kept, bounds);
  if (found.shapes.length === 0) {
    throw new Refusal('not-found', 'The file has no streets or buildings there.');
  }
  const survey = {
    ...found,
    shapes: [...seaShapes(found.coastlines, bounds), ...found.shapes],
    sites: mergeDuplicates(found.sites),
  };
  const venues = listVenues(survey.sites, dataDate);
  const duplicateVenues = found.sites.filter(({ kind }) => kind === 'food').length - venues.length;

  return {
    bounds,
    tiles: {
      near: cutTiles(survey, bounds, 'near'),
      middle: cutTiles(survey, bounds, 'middle'),
      far: cutTiles(survey, bounds, 'far'),
    },
    names: listNames(survey, bounds),
    venues,
    skipped: { ...skipped, duplicateVenues },
  };
}

/** Venues are not bundled with the app, so they can cover an area of any size. */
export async function buildVenues(
  features: Features,
  bounds: Bounds = WHOLE_WORLD,
  dataDate: CalendarDate | null = null,
): Promise<Venue[]> {
  const { kept } = await sift(features, bounds);
  const venues = listVenues(mergeDuplicates(surveyOf(kept, bounds).sites), dataDate);
  if (venues.length === 0) throw new Refusal('not-found', 'The file has no places to eat there.');
  return venues;
}
