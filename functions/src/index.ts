import { createFunctions } from './createFunctions';
import { createProductionBackend, SECRETS } from './productionBackend';

// Firebase deploys each property of the module as a function of that name.
module.exports = createFunctions(createProductionBackend, SECRETS);
