import type { MapStyleElement } from 'react-native-maps';

import { COLORS } from '@/constants/colors';
import type { ColorScheme } from '@/constants/colors';

import type { MapLine } from './mapView';

/** A muted base map, so that the pins carry the only strong colours. */
export const MAP_COLORS = {
  light: { land: '#E9EFEA', water: '#C9DFEA', street: '#FFFFFF', highway: '#F9E4AC' },
  dark: { land: '#1E2624', water: '#101B20', street: '#2F3835', highway: '#44504B' },
};

interface LineStyle {
  color: string;
  width: number;
  dashPattern?: number[];
}

export function getLineStyle(kind: MapLine['kind'], colorScheme: ColorScheme): LineStyle {
  const { primary, danger } = COLORS[colorScheme];
  if (kind === 'gap') return { color: danger, width: 5, dashPattern: [8, 10] };
  return { color: primary, width: 5 };
}

export function buildGoogleMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { land, water, street, highway } = MAP_COLORS[colorScheme];
  const hidden = [{ visibility: 'off' }];
  return [
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: land }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: street }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: highway }] },
    // India's yellow highway shields resemble amber pins.
    { featureType: 'road', elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: COLORS[colorScheme].textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
  ];
}
