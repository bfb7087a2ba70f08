import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const fitToCoordinates = jest.fn();

/** Its calls are the renders of the markers. */
export const Marker = jest.fn((props) => <View testID={`marker-${props.identifier}`} {...props} />);

export function Polyline(props) {
  return <View testID="polyline" {...props} />;
}

/** Replaces the module `react-native-maps`. Each view exposes the props that it was given. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  return <View testID="map" {...props} />;
}
