import { join } from 'node:path';

import { createAdminClients } from '@functions/core/admin';
import { createFunctions } from '@functions/createFunctions';

import { createDevAccountServices } from './devAccountServices';

module.exports = createFunctions({
  ...createAdminClients(),
  getCurrentTime: Date.now,
  dataDirectory: join(__dirname, '..', 'data'),
  accounts: createDevAccountServices(),
});
