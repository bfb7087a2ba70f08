import { join } from 'node:path';

import { createProductionAccountServices } from './accounts/productionAccountServices';
import { createAdminClients } from './core/admin';
import { createFunctions } from './createFunctions';

module.exports = createFunctions({
  ...createAdminClients(),
  getCurrentTime: Date.now,
  dataDirectory: join(__dirname, '..', 'data'),
  accounts: createProductionAccountServices(),
});
