import type { ReactNode } from 'react';

export function ContributionRows(): ReactNode {
  return null;
}
