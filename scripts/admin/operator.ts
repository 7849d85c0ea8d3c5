import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { Refusal } from '@/core/refusal';

/** How a command gets at the database, saying what it is for. */
export type Project = { toRead: () => Promise<Firestore>; toChange: () => Promise<Firestore> };

/** Makes a schema the parser of a command's argument. */
export function parsedBy<Value>(schema: z.ZodType<Value>, expected: string) {
  return (text: string): Value => {
    const parsed = schema.safeParse(text);
    if (!parsed.success) throw new Refusal('invalid-argument', `"${text}" is not ${expected}.`);
    return parsed.data;
  };
}
