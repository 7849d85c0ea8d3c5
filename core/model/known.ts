// A newer server may store kinds and states that this app has no screen for. The phone skips those.

import { z } from 'zod';

import { MATCH_STATES } from './match';
import { NOTICE_TYPES } from './push';
import { kindSchema, SLOT_STATES, targetSchema } from './slot';

const settings = z.object({ kind: kindSchema, target: targetSchema });

const fits = (schema: z.ZodType) => (doc: unknown) => schema.safeParse(doc).success;

export const isKnownSlot = fits(settings.extend({ state: z.enum(SLOT_STATES) }));
export const isKnownRepeat = fits(z.object({ settings }));
export const isKnownMatch = fits(z.object({ kind: kindSchema, state: z.enum(MATCH_STATES) }));
export const isKnownNotice = fits(z.object({ type: z.enum(NOTICE_TYPES) }));
