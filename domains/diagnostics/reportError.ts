/** Where every fault ends up that no screen can act on. */
export function reportError(error: unknown): void {
  console.error(error);
}
