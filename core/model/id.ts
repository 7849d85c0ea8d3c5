import { z } from 'zod';

/** Ids become parts of document paths, so they hold no slash, dot or reserved `__name__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** The id that a phone picks for something new, so that a retry finds it and makes no second one. */
export const pickedIdSchema = z.string().regex(/^(?!text-)[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

/** An id that no other member can pick or be given. */
export function scopedId(userId: string, pickedId: string): string {
  return `${userId}_${pickedId}`;
}
