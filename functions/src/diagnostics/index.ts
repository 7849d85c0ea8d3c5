import type { Feature } from '@/functions/src/platform/feature';

import { sendDiagnostics } from './sendDiagnostics';

export const diagnostics = { calls: { sendDiagnostics } } satisfies Feature;
