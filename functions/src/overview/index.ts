import type { Feature } from '@/functions/src/platform/feature';

import { exportOverview, readOverview } from './readOverview';
import { rollUpOverview } from './rollUpOverview';

export const overview = {
  calls: { readOverview, exportOverview },
  jobs: [rollUpOverview],
} satisfies Feature;
