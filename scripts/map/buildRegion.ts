import { intersects, type Bounds } from '@/core/geo/bounds';
import type { Detail, Names, Tiles } from '@/core/map/region';
import { VENUE_CATEGORIES, type Venue } from '@/core/model/venue';
import { Refusal } from '@/core/refusal';

import { mergeDuplicates } from './duplicates';
import { boundsOf, namesOf, type OsmFeature } from './feature';
import { listNames, listVenues } from './listings';
import { builtUpBounds, requireDistrictSize } from './regionBounds';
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

/** Lets go of each needless feature as it comes, so that memory follows the region, not the file. */
async function sift(features: Features, bounds: Bounds | undefined) {
  const kept: OsmFeature[] = [];
  const skipped = { outside: 0, unused: 0, namelessVenues: 0 };
  for await (const feature of features) {
    if (bounds && !intersects(bounds, boundsOf([feature.geometry]))) {
      skipped.outside++;
      continue;
    }
    if (isNamelessVenue(feature)) skipped.namelessVenues++;
    if (isOfUse(feature)) kept.push(feature);
    else skipped.unused++;
  }
  return { kept, skipped };
}

export async function buildRegion(features: Features, stated?: Bounds): Promise<BuiltRegion> {
  if (stated) requireDistrictSize(stated);
  const { kept, skipped } = await sift(features, stated);
  const bounds = stated ?? builtUpBounds(kept);
  requireDistrictSize(bounds);

  const found = surveyOf(kept, bounds);
  if (found.shapes.length === 0) {
    throw new Refusal('not-found', 'There is nothing to draw there. --bbox takes longitude first.');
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
