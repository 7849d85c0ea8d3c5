/** The single failures behind an error, as Cloud Functions doesn't print an AggregateError's. */
export function causesOf(error: unknown): unknown[] {
  return error instanceof AggregateError ? error.errors.flatMap(causesOf) : [error];
}
