import { readFileSync } from 'node:fs';

import { program } from 'commander';
import { z } from 'zod';

const MAX_FAULTS_SHOWN = 5;

export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  const parsed = schema.safeParse(JSON.parse(text));
  if (parsed.success) return parsed.data;
  throw new Error(z.prettifyError({ issues: parsed.error.issues.slice(0, MAX_FAULTS_SHOWN) }));
}

/** Ends the command with the cause if the file is not what it should be. */
export function readJsonFile<Value>(
  path: string,
  what: string,
  parse: (text: string) => Value,
): Value {
  try {
    return parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    // A syntax error quotes the file, whose control characters must not reach the terminal.
    const cause = error.message.replace(/[^\P{Cc}\n]/gu, '?');
    return program.error(`Could not read ${path} as ${what} in JSON:\n${cause}`);
  }
}
