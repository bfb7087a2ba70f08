import type { AccountServices } from '@functions/accounts/accountServices';

export function createDevAccountServices(): AccountServices {
  return {};
}
