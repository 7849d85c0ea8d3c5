import { centerOf, contains, intersects, type Bounds } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import type { Layer, NameKind } from '@/core/map/region';
import { tidyLine } from '@/core/text/tidy';

import { layerOf, nameKindOf } from './classify';
import {
  boundsOf,
  diagonalM,
  namesOf,
  type Geometry,
  type Line,
  type OsmFeature,
  type Tags,
} from './feature';

type Named = { name: string; english: string; kind: NameKind };

export type Shape = { layer: Layer; geometry: Geometry };
export type Street = Named & { line: Line };
/** `acrossM` is 0 for what is mapped as a point. */
export type Site = Named & { id: string; position: Position; acrossM: number; tags: Tags };
export type Address = { street: string; number: string; position: Position };

/** The features of a region, sorted by what becomes of them. */
export type Survey = {
  shapes: Shape[];
  coastlines: Line[];
  streets: Street[];
  sites: Site[];
  addresses: Address[];
};

export function isOfUse(feature: OsmFeature): boolean {
  const { natural, 'addr:housenumber': number } = feature.properties;
  return natural === 'coastline' || Boolean(number ?? layerOf(feature) ?? nameKindOf(feature));
}

function addLine(survey: Survey, feature: OsmFeature, line: Line) {
  const kind = nameKindOf(feature);
  if (kind) survey.streets.push({ ...namesOf(feature.properties), kind, line });
  if (feature.properties.natural === 'coastline') survey.coastlines.push(line);
}

function addSite(survey: Survey, feature: OsmFeature, extent: Bounds) {
  const { id, properties: tags } = feature;
  const position = centerOf(extent);
  const acrossM = diagonalM(extent);
  const kind = nameKindOf(feature);
  if (kind) survey.sites.push({ ...namesOf(tags), kind, id, position, acrossM, tags });

  const { 'addr:street': street, 'addr:housenumber': number } = tags;
  if (street && number) survey.addresses.push({ street: tidyLine(street), number, position });
}

export function surveyOf(features: OsmFeature[], bounds: Bounds): Survey {
  const survey: Survey = { shapes: [], coastlines: [], streets: [], sites: [], addresses: [] };
  for (const feature of features) {
    const { geometry } = feature;
    const extent = boundsOf([geometry]);
    if (!intersects(bounds, extent)) continue;

    const layer = layerOf(feature);
    if (layer) survey.shapes.push({ layer, geometry });
    if (geometry.type === 'LineString') addLine(survey, feature, geometry.coordinates);
    else if (contains(bounds, centerOf(extent))) addSite(survey, feature, extent);
  }
  return survey;
}
