import { once } from 'es-toolkit';
import { onCall } from 'firebase-functions/https';

import { createFunctions } from '@/functions/src/createFunctions';

import { createLocalBackend } from './localBackend';

const backend = once(createLocalBackend);

module.exports = {
  ...createFunctions(backend),
  /** The least that a call can do. The benchmark measures the real ones against it. */
  bareCall: onCall(async () => {
    await backend().db.collection('bareCalls').add({});
  }),
};
