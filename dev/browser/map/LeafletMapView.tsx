import type { ReactNode } from 'react';

export function LeafletMapView(): ReactNode {
  return null;
}
