import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { orderBy, uniqBy } from 'es-toolkit';

import { DETAILS } from '@/core/map/region';
import { upgradeVenue } from '@/core/model/upgrade';
import type { Venue } from '@/core/model/venue';
import { Refusal } from '@/core/refusal';
import { searchKey } from '@/core/text/tidy';
import type { CalendarDate } from '@/core/time/types';

import type { BuiltRegion } from './buildRegion';

export const MAPS_FOLDER = 'assets/maps';

const CREDIT = {
  credit: '© OpenStreetMap contributors',
  licence: 'https://opendatacommons.org/licenses/odbl/1-0/',
};

export function folderNameOf(regionName: string): string {
  const folderName = searchKey(regionName).replaceAll(' ', '-');
  if (!/^[a-z0-9-]{1,60}$/.test(folderName)) {
    throw new Refusal(
      'invalid-argument',
      '--name also names a folder, so it takes 1 to 60 Latin letters, digits and spaces.',
    );
  }
  return folderName;
}

function foldersWith(file: string, mapsFolder: string): string[] {
  return readdirSync(mapsFolder)
    .filter((folder) => existsSync(path.join(mapsFolder, folder, file)))
    .sort();
}

/** Metro bundles only the files that some `require` names, and runs each when it is reached. */
function indexOf(folders: string[]): string {
  const entries = folders.flatMap((folder) => [
    '  {',
    `    ...require('./${folder}/region.json'),`,
    `    names: () => require('./${folder}/names.json'),`,
    '    tiles: {',
    ...DETAILS.map((detail) => `      ${detail}: () => require('./${folder}/${detail}.json'),`),
    '    },',
    '  },',
  ]);
  return ['// Written by `npm run map:import`.', 'exports.regions = [', ...entries, '];', ''].join(
    '\n',
  );
}

export function writeJsonFiles(folder: string, files: Record<string, unknown>) {
  mkdirSync(folder, { recursive: true });
  for (const [file, content] of Object.entries(files)) {
    writeFileSync(path.join(folder, `${file}.json`), `${JSON.stringify(content)}\n`);
  }
}

/** Writes a region over any earlier one of its name, and lists it in the index that the app loads. */
export function writeRegion(
  { bounds, tiles, names, venues }: BuiltRegion,
  about: { name: string; date: CalendarDate | null },
  mapsFolder = MAPS_FOLDER,
): void {
  const folder = path.join(mapsFolder, folderNameOf(about.name));
  writeJsonFiles(folder, { ...tiles, names, venues, region: { ...about, ...CREDIT, bounds } });
  writeFileSync(path.join(mapsFolder, 'index.js'), indexOf(foldersWith('region.json', mapsFolder)));
}

/** Writes venues over any earlier ones of this name, and changes nothing that the app bundles. */
export function writeVenues(venues: Venue[], name: string, mapsFolder = MAPS_FOLDER): void {
  writeJsonFiles(path.join(mapsFolder, folderNameOf(name)), { venues });
}

/** Where imports overlap, a venue is taken from the newest data. */
export function readVenues(mapsFolder: string): Venue[] {
  const venues = foldersWith('venues.json', mapsFolder).flatMap((folder) => {
    const json = readFileSync(path.join(mapsFolder, folder, 'venues.json'), 'utf8');
    return (JSON.parse(json) as Venue[]).map(upgradeVenue);
  });
  const newestFirst = orderBy(venues, [({ dataDate }) => dataDate ?? ''], ['desc']);
  return uniqBy(newestFirst, ({ id }) => id);
}
