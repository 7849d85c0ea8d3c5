import { reportError } from '@/domains/diagnostics/reportError';
import { isDenied } from '@/services/firebase/errors';

/** Signing out and being removed end whatever is under way with a denial, which is no fault. */
export function reportUnlessDenied(error: unknown): void {
  if (!isDenied(error)) reportError(error);
}
