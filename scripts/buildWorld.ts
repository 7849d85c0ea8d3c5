import { mapValues } from 'es-toolkit';

import { OUTLINE_ZOOMS } from '@/core/map/world';
import { countOf } from '@/core/text/countOf';

import { writeJsonFiles } from './map/regionFiles';
import { cutOutline } from './world/outline';
import { buildTownTable } from './world/towns';

const WORLD_FOLDER = 'assets/world';

const towns = buildTownTable();
writeJsonFiles(WORLD_FOLDER, { towns, outline: mapValues(OUTLINE_ZOOMS, cutOutline) });
console.log(`Wrote the outline and ${countOf(towns.names.length, 'town')} to ${WORLD_FOLDER}.`);
