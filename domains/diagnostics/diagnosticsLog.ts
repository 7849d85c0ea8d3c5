import { limitAsync } from 'es-toolkit';

import {
  MAX_ERRORS_A_BATCH,
  toErrorReport,
  type ErrorReport,
} from '@/core/diagnostics/errorReport';
import { countedScreenSchema, type UsageCounts } from '@/core/diagnostics/usage';
import type { StoredValue } from '@/storage/storedValue';

/** What waits to be sent. Errors are saved at once, so that they outlive a crash. */
export function createDiagnosticsLog(savedErrors: StoredValue<ErrorReport[]>) {
  let counts: UsageCounts = {};
  let lastRoute: string | undefined;

  const swapErrors = limitAsync(async (change: (errors: ErrorReport[]) => ErrorReport[]) => {
    const errors = (await savedErrors.read()) ?? [];
    await savedErrors.write(change(errors));
    return errors;
  }, 1);

  return {
    countVisit(route: string | undefined) {
      const { data: screen } = countedScreenSchema.safeParse(route);
      if (screen && route !== lastRoute) counts[screen] = (counts[screen] ?? 0) + 1;
      lastRoute = route;
    },

    addError: async (error: unknown) => {
      await swapErrors((errors) => [...errors, toErrorReport(error)].slice(-MAX_ERRORS_A_BATCH));
    },

    /** Empties the log, and returns what it held, if anything. */
    async take() {
      const taken = counts;
      counts = {};
      const errors = await swapErrors(() => []);
      return errors.length > 0 || Object.keys(taken).length > 0 ? { counts: taken, errors } : null;
    },
  };
}

export type DiagnosticsLog = ReturnType<typeof createDiagnosticsLog>;
