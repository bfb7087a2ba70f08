import type { ReactNode } from 'react';

export function AccountActions(): ReactNode {
  return null;
}
