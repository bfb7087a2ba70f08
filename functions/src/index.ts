import { join } from 'node:path';

import { createProductionAccountServices } from './accounts/productionAccountServices';
import { getAdminClients } from './core/admin';
import { createFunctions } from './createFunctions';

module.exports = createFunctions({
  ...getAdminClients(),
  getCurrentTime: Date.now,
  dataDirectory: join(__dirname, '..', 'data'),
  accounts: createProductionAccountServices(),
});
