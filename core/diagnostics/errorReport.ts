import { z } from 'zod';

const MAX_FRAMES = 12;

export const MAX_ERRORS_A_BATCH = 10;

const nameSchema = z.string().regex(/^\w{1,60}$/);
const codeSchema = z.string().regex(/^[A-Za-z][\w/-]{0,59}$/);
const frameSchema = z.string().regex(/^[\w$.<>]{1,80}:\d{1,9}:\d{1,9}$/);

/** It has no field for an error's message, which could hold whatever a member typed. */
export const errorReportSchema = z.object({
  name: nameSchema,
  code: codeSchema.nullable(),
  /** Each is `function:line:column`, in the app's bundle. */
  frames: z.array(frameSchema).max(MAX_FRAMES),
});

export type ErrorReport = z.infer<typeof errorReportSchema>;

const thrownSchema = z.object({
  name: nameSchema.catch('Unknown'),
  code: codeSchema.nullable().catch(null),
  message: z.string().catch(''),
  stack: z.string().catch(''),
});

const STACK_FRAME = /^ +at (?:async |new )?(?:([\w$.<>]{1,80}) )?.*:(\d{1,9}:\d{1,9})\)?$/gm;

/** What kind of error it was and where in the code, and nothing else. */
export function toErrorReport(thrown: unknown): ErrorReport {
  const { name, code, message, stack } =
    thrownSchema.safeParse(thrown).data ?? thrownSchema.parse({});
  const frames = Array.from(
    stack.replace(message, '').matchAll(STACK_FRAME),
    ([, callee = 'anonymous', place = '']) => `${callee}:${place}`,
  );
  return { name, code, frames: frames.slice(0, MAX_FRAMES) };
}
