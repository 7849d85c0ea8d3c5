import type { Feature } from '@/functions/src/platform/feature';

import { deleteOwnPlace, saveOwnPlace } from './savedPlaces';
import { setSpot } from './setSpot';

export const location = { calls: { saveOwnPlace, deleteOwnPlace, setSpot } } satisfies Feature;
