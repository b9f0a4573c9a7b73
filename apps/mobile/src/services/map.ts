import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactNode, Ref } from 'react';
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
  /** A short code or count; a line break starts a second row. */
  text?: string;
  /** A name beside the marker, shown where there is room. */
  label?: string;
  isSelected?: boolean;
  /** A badge with a broken ring and no fill, for an estimated position; or a double-ringed dot. */
  variant?: 'estimated' | 'transfer';
  /** Glides to each new position, and is drawn above fixed markers and their labels. */
  isMoving?: boolean;
  /** Hides the marker while an earlier one is nearer than this many points. */
  clearance?: number;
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

export interface MapCamera extends Position {
  /** The Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface TransitMapHandle {
  /** Fits the view to `positions`, even if it was fitted to them before. */
  focus: (positions: Position[]) => void;
  moveCamera: (camera: MapCamera) => void;
}

export interface TransitMapProps {
  /** Memoize these: the lines are redrawn whenever the array's identity changes. */
  lines?: MapLine[];
  /** Most important first, because a crowded view drops the later markers and labels. */
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** The view fits these whenever they change. Without any it shows the island. */
  focusPositions?: Position[];
  onBoundsChange?: (bounds: MapBounds, zoom: number) => void;
  /** A tap that hit no marker and no line. */
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** The heights that overlays cover, which focusing and the buttons keep clear of. */
  topInset?: number;
  bottomInset?: number;
  /** Buttons under the zoom buttons. */
  controls?: ReactNode;
  /** Floats under the buttons, which move up to make room for it. */
  footer?: ReactNode;
  /** Draws on a plain background, for positions that are schematic rather than geographic. */
  isSchematic?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TransitMapHandle>;
}

/** A marker's name, in a box whose top left corner is at (`left`, `top`) from the marker. */
export interface MapLabel extends Position, MapSize {
  id: string;
  text: string;
  fontSize: number;
  left: number;
  top: number;
}

/** What TransitMap passes to the view that draws it. */
export interface MapViewProps extends Pick<
  TransitMapProps,
  'onPress' | 'onLongPress' | 'isSchematic'
> {
  camera: MapCamera;
  size: MapSize;
  lines: MapLine[];
  circles: MapCircle[];
  markers: MapMarker[];
  labels: MapLabel[];
  /** Called when a gesture has ended. */
  onCameraChange: (camera: MapCamera) => void;
}

export interface MapServices {
  /** The view with street tiles; null in a build that has no map key. */
  TileMapView: ComponentType<MapViewProps> | null;
}
