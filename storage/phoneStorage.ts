import { storedValue } from './storedValue';

export type AppearanceChoice = 'auto' | 'light' | 'dark';

export const storedAppearance = storedValue<AppearanceChoice>('appearance');

/** Firebase Auth asks its server before it says who is signed in. This says so at once. */
export const lastSignedInId = storedValue<string | null>('lastSignedInId');
