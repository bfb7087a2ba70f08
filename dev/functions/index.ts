import { join } from 'node:path';

import { getAdminClients } from '@functions/core/admin';
import { createFunctions } from '@functions/createFunctions';

import { createDevAccountServices } from './devAccountServices';

module.exports = createFunctions({
  ...getAdminClients(),
  getCurrentTime: Date.now,
  dataDirectory: join(__dirname, '..', 'data'),
  accounts: createDevAccountServices(),
});
