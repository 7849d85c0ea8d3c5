import { z } from 'zod';

/** Ids become parts of document paths, so they hold no slash, dot or reserved `__name__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
