export const REFUSAL_CODES = [
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
] as const;

/** A request that Noonish declines. Its message is written for the member, and is shown as it is. */
export class Refusal extends Error {
  constructor(
    readonly code: (typeof REFUSAL_CODES)[number],
    message: string,
  ) {
    super(message);
  }
}
