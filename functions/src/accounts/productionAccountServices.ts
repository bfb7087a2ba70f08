import type { AccountServices } from './accountServices';

export function createProductionAccountServices(): AccountServices {
  return {};
}
