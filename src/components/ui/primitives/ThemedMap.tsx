import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/lib/map/mapView';

export type ThemedMapProps = Omit<MapViewProps, 'colorScheme'>;

/** The entry point's map view in the current colour scheme. */
export function ThemedMap(props: ThemedMapProps): ReactNode {
  const { MapView } = useServices();
  const { scheme } = useTheme();
  return <MapView {...props} colorScheme={scheme} />;
}
