import type { z } from 'zod';

/** What a call takes and what it returns. `types` is never set: it carries the output's type. */
type Contract<Input extends z.ZodType, Output> = { input: Input; types?: { output: Output } };

/** Declares a call, as `takes(schema).returns<Reply>()`. Without a type it returns nothing. */
export function takes<Input extends z.ZodType>(input: Input) {
  return { returns: <Output = void>(): Contract<Input, Output> => ({ input }) };
}
