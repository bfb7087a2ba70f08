import type { ServerContext } from '@functions/core/context';

import type { AccountServices } from './accountServices';

export function createAccountFunctions(context: ServerContext, services: AccountServices): object {
  return {};
}
