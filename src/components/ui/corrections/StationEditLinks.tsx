import type { ReactNode } from 'react';

export function StationEditLinks(props: { stationId: string }): ReactNode {
  return null;
}
