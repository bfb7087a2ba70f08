import type { ReactNode } from 'react';

import { ThemedNavigation } from './ThemedNavigation';

export function AppNavigation(): ReactNode {
  return <ThemedNavigation />;
}
