import { isDenied } from '@/services/firebase/errors';

type Keeper = (error: unknown) => Promise<void>;

let keep: Keeper | undefined;

export function keepErrorsWith(keeper: Keeper | undefined): void {
  keep = keeper;
}

/** Where every fault ends up that no screen can act on. */
export function reportError(error: unknown): void {
  console.error(error);
  // A failure to keep a report is only logged, as reporting it would fail in the same way.
  keep?.(error).catch(console.error);
}

/** Signing out and being removed end whatever is under way with a denial, which is no fault. */
export function reportUnlessDenied(error: unknown): void {
  if (!isDenied(error)) reportError(error);
}
