import path from 'node:path';

import { program } from 'commander';

import { Refusal } from '@/core/refusal';
import { tidyLine } from '@/core/text/tidy';

import { buildRegion } from './map/buildRegion';
import { inspectExtract, readFeatures } from './map/osmium';
import { parseBbox } from './map/regionBounds';
import { folderNameOf, MAPS_FOLDER, writeRegion } from './map/regionFiles';
import { describeImport } from './map/report';

/** Nothing is written until the whole region is built, so a refusal leaves every region as it was. */
async function importMap(file: string, options: { name: string; bbox?: string }) {
  const name = tidyLine(options.name);
  const folder = path.join(MAPS_FOLDER, folderNameOf(name));
  const chosen = options.bbox === undefined ? undefined : parseBbox(options.bbox);

  const { bounds: stated, date } = await inspectExtract(file);
  const region = await buildRegion(readFeatures(file), { chosen, stated });
  writeRegion(region, { name, date });

  console.log(describeImport(region, folder));
}

program
  .name('npm run map:import --')
  .description(
    'Turns an OpenStreetMap extract into the tiles, search names and venues of a region.',
  )
  .argument('<file>', 'the extract, such as district.osm.pbf')
  .requiredOption('--name <region>', "the region's name; an earlier one of that name is replaced")
  .option('--bbox <W,S,E,N>', 'the part to keep, in degrees')
  .action(importMap)
  .parseAsync()
  .catch((error: unknown) => {
    if (error instanceof Refusal) program.error(error.message);
    throw error;
  });
