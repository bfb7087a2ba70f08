import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import type { MapViewProps } from './mapView';

export function NativeMapView({ colorScheme }: MapViewProps): ReactNode {
  return <MapView style={StyleSheet.absoluteFill} userInterfaceStyle={colorScheme} />;
}
