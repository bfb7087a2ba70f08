import type { Ref } from 'react';

import type { ColorScheme } from '@/constants/colors';
import type { Bounds } from '@domain/geo/bounds';
import type { Coordinates } from '@domain/geo/coordinates';

import type { MarkerImage } from './markerImage';

export interface MapMarker extends Coordinates {
  id: string;
  image: MarkerImage;
  accessibilityLabel: string;
}

/** The props of an adapter's memoised marker. The user's position is a marker without a label. */
export interface MarkerViewProps extends Omit<MapMarker, 'accessibilityLabel'> {
  accessibilityLabel?: string;
}

export const USER_MARKER_ID = 'user-position';

export const NO_PADDING = { top: 0, bottom: 0 };

export interface MapLine {
  /** `gap` is the part of a route that the vehicle cannot cover. */
  kind: 'route' | 'gap';
  points: readonly Coordinates[];
}

export interface MapHandle {
  showBounds(bounds: Bounds): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  colorScheme: ColorScheme;
  initialBounds: Bounds;
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  userPosition?: Coordinates | null;
  /** The heights covered by other views. Bounds are fitted to the remaining area. */
  padding?: { top: number; bottom: number };
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Called with the bounds inside `padding` once the map is ready and after each movement. */
  onBoundsChange?: (bounds: Bounds) => void;
  onMarkerPress?: (markerId: string) => void;
}
