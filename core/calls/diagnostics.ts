import { z } from 'zod';

import { errorReportSchema, MAX_ERRORS_A_BATCH } from '@/core/diagnostics/errorReport';
import { usageCountsSchema } from '@/core/diagnostics/usage';

import { takes } from './contract';

export const diagnosticCalls = {
  sendDiagnostics: takes(
    z.object({
      /** The system and the app's version, as `ios 1.2.0`. */
      build: z.string().regex(/^[a-z]{1,10} \d{1,4}\.\d{1,4}\.\d{1,4}$/),
      counts: usageCountsSchema,
      errors: z.array(errorReportSchema).max(MAX_ERRORS_A_BATCH),
    }),
  ).returns(),
};
