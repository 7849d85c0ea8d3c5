import { intersects, type Bounds } from '@/core/geo/bounds';
import type { Detail, Names, Tiles } from '@/core/map/region';
import { VENUE_CATEGORIES, type Venue } from '@/core/model/venue';
import { Refusal } from '@/core/refusal';

import { layerOf } from './classify';
import { mergeDuplicates } from './duplicates';
import { boundsOf, namesOf, type OsmFeature } from './feature';
import { listNames, listVenues } from './listings';
import { regionBounds, requireDistrictSize, type GivenBounds } from './regionBounds';
import { seaShapes } from './sea';
import { isOfUse, surveyOf } from './survey';
import { cutTiles } from './tiles';

type Features = AsyncIterable<OsmFeature> | Iterable<OsmFeature>;

export type BuiltRegion = {
  bounds: Bounds;
  tiles: Record<Detail, Tiles>;
  names: Names;
  venues: Venue[];
  skipped: { outside: number; unused: number; namelessVenues: number; duplicateVenues: number };
};

function isNamelessVenue({ geometry, properties: tags }: OsmFeature): boolean {
  const isVenue = VENUE_CATEGORIES.some((category) => category === tags.amenity);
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

export async function buildRegion(features: Features, given: GivenBounds): Promise<BuiltRegion> {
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
  const venues = listVenues(survey.sites);

  return {
    bounds,
    tiles: {
      near: cutTiles(survey, bounds, 'near'),
      middle: cutTiles(survey, bounds, 'middle'),
      far: cutTiles(survey, bounds, 'far'),
    },
    names: listNames(survey, bounds),
    venues,
    skipped: { ...skipped, duplicateVenues: listVenues(found.sites).length - venues.length },
  };
}
