import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Position } from './location';

export interface MapLine {
  id: string;
  /** [lon, lat] pairs. */
  coordinates: number[][];
  colorHex: string;
  width?: number;
  isDashed?: boolean;
  onPress?: () => void;
}

/** An outlined dot; with `icon` or `text`, a filled badge. */
export interface MapMarker extends Position {
  id: string;
  accessibilityLabel: string;
  colorHex?: string;
  icon?: LucideIcon;
  text?: string;
  /** A name beside the marker, shown where there is room. */
  label?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapCircle extends Position {
  id: string;
  radiusM: number;
  colorHex: string;
  opacity: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface TransitMapProps {
  lines?: MapLine[];
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** The view fits these whenever they change. Without any it shows the island. */
  focusPositions?: Position[];
  onBoundsChange?: (bounds: MapBounds) => void;
  style?: StyleProp<ViewStyle>;
}

export type MapServices = object;
