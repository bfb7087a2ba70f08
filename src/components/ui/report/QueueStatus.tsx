import type { ReactNode } from 'react';

export function QueueStatus(): ReactNode {
  return null;
}
