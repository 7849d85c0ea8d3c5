import { createFunctions } from '@/functions/src/createFunctions';

import { createLocalBackend } from './localBackend';

module.exports = createFunctions(createLocalBackend);
