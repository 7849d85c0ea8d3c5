import { createHmac } from 'node:crypto';

import type { Backend } from './backend';

/** Replaces an address or a code in Firestore. Without the key it can't be guessed back. */
export function keyedHash({ hashKey }: Backend, text: string): string {
  return createHmac('sha256', hashKey).update(text).digest('hex');
}
