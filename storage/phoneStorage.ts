import { z } from 'zod';

import { storedValue } from './storedValue';

const appearanceSchema = z.enum(['auto', 'light', 'dark']);
export type AppearanceChoice = z.infer<typeof appearanceSchema>;

export const storedAppearance = storedValue('appearance', appearanceSchema);

/** Firebase Auth asks its server before it says who is signed in. This says so at once. */
export const lastSignedInId = storedValue('lastSignedInId', z.string().nullable());
