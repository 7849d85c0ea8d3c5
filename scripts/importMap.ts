import path from 'node:path';

import { program } from 'commander';

import type { Bounds } from '@/core/geo/bounds';
import { Refusal } from '@/core/refusal';
import { tidyLine } from '@/core/text/tidy';

import { buildRegion, buildVenues } from './map/buildRegion';
import { VENUE_FILTERS } from './map/classify';
import { inspectExtract, readFeatures } from './map/osmium';
import { parseBbox } from './map/regionBounds';
import { folderNameOf, MAPS_FOLDER, writeRegion, writeVenues } from './map/regionFiles';
import { describeImport, describeVenueImport } from './map/report';

type Target = { name: string; folder: string; chosen?: Bounds };

async function importRegion(file: string, { name, folder, chosen }: Target) {
  const { bounds: stated, date } = await inspectExtract(file);
  const region = await buildRegion(readFeatures(file), { chosen, stated }, date);
  writeRegion(region, { name, date });
  console.log(describeImport(region, folder));
}

async function importVenues(file: string, { name, folder, chosen }: Target) {
  const { date } = await inspectExtract(file, Infinity);
  const venues = await buildVenues(readFeatures(file, VENUE_FILTERS), chosen, date);
  writeVenues(venues, name);
  console.log(describeVenueImport(venues, folder));
}

/** Nothing is written until all is built, so a refusal leaves every region as it was. */
function importMap(file: string, options: { name: string; bbox?: string; venuesOnly?: true }) {
  const name = tidyLine(options.name);
  const target = {
    name,
    folder: path.join(MAPS_FOLDER, folderNameOf(name)),
    chosen: options.bbox === undefined ? undefined : parseBbox(options.bbox),
  };
  return options.venuesOnly ? importVenues(file, target) : importRegion(file, target);
}

program
  .name('npm run map:import --')
  .description(
    'Turns an OpenStreetMap extract into the tiles, search names and venues of a region.',
  )
  .argument('<file>', 'the extract, such as district.osm.pbf')
  .requiredOption('--name <region>', "the region's name; an earlier one of that name is replaced")
  .option('--bbox <W,S,E,N>', 'the part to keep, in degrees')
  .option('--venues-only', 'import no street map, and take a file and an area of any size')
  .action(importMap)
  .parseAsync()
  .catch((error: unknown) => {
    if (error instanceof Refusal) program.error(error.message);
    throw error;
  });
