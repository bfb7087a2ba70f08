import type { ServerContext } from '@functions/core/context';

export function createModerationFunctions(context: ServerContext): object {
  return {};
}
