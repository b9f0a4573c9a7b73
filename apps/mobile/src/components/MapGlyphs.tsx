/** How markers, labels and lines look, in both the SVG map and the tile map. */
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Text as SvgText, type TextAnchor } from 'react-native-svg';

import type { MapLabel, MapMarker, MapSize } from '../services/map';
import { getContrastRatio, getTextColorOn } from '../theme/contrast';
import { getMapColor } from '../theme/mapColors';
import { useAppTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

export const DEFAULT_LINE_WIDTH = 4;
export const LINE_DASH_PATTERN = [2, 8];
/** A moving marker takes one clock tick to reach its new position. */
export const MARKER_MOVE_DURATION_MS = 1000;

const DOT_SIZE = 11;
const TRANSFER_DOT_SIZE = 15;
const ICON_BADGE_SIZE = 24;
const ICON_WIDTH = 18;
const TEXT_BADGE_HEIGHT = 20;
const BADGE_CHARACTER_WIDTH = 6.5;
const BADGE_LINE_HEIGHT = 11;
const BADGE_PADDING = 11;
const SELECTED_GROWTH = 8;
const MIN_ICON_CONTRAST = 2.5;
const HALO_WIDTH = 3.5;
const LABEL_FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });

/** Sizes are computed rather than measured, so that layout can run before anything is drawn. */
export function getMarkerSize({ icon, text, variant, isSelected }: MapMarker): MapSize {
  const dotSize = variant === 'transfer' ? TRANSFER_DOT_SIZE : DOT_SIZE;
  const rows = text?.split('\n') ?? [];
  const textHeight = TEXT_BADGE_HEIGHT + (rows.length - 1) * BADGE_LINE_HEIGHT;
  const height = icon ? ICON_BADGE_SIZE : text ? textHeight : dotSize;
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  const textWidth = text ? Math.ceil(columnCount * BADGE_CHARACTER_WIDTH) + BADGE_PADDING : 0;
  const width = Math.max(height, textWidth + (icon && text ? ICON_WIDTH : 0));
  const growth = isSelected ? SELECTED_GROWTH : 0;
  return { width: width + growth, height: height + growth };
}

export function getMarkerZIndex({ isSelected, isMoving }: MapMarker): number {
  return isSelected ? 4 : isMoving ? 3 : 2;
}

function DotGlyph({ marker }: { marker: MapMarker }): ReactElement {
  const theme = useAppTheme();
  const { surface, onSurface, primary } = theme.colors;
  const color = marker.colorHex ? getMapColor(marker.colorHex, theme) : onSurface;
  const dotColors = marker.isSelected
    ? { backgroundColor: primary, borderColor: surface, borderWidth: 3 }
    : { backgroundColor: surface, borderColor: color };
  return (
    <View style={[styles.glyph, getMarkerSize(marker), dotColors]}>
      {marker.variant === 'transfer' && !marker.isSelected && (
        <View style={[styles.transferCenter, { backgroundColor: color }]} />
      )}
    </View>
  );
}

function BadgeGlyph({ marker }: { marker: MapMarker }): ReactElement {
  const theme = useAppTheme();
  const { surface, onSurface, primary } = theme.colors;
  const { icon: Glyph, text, variant, isSelected, colorHex = primary } = marker;
  const isHollow = variant !== undefined;
  const strokeColor = getMapColor(colorHex, theme);
  const isStrokeLegible = getContrastRatio(strokeColor, surface) >= MIN_ICON_CONTRAST;
  const contentColor = isHollow ? onSurface : getTextColorOn(colorHex);
  return (
    <View
      style={[
        styles.glyph,
        getMarkerSize(marker),
        isHollow
          ? { backgroundColor: surface, borderColor: strokeColor }
          : { backgroundColor: colorHex, borderColor: isSelected ? onSurface : surface },
        variant === 'estimated' && styles.estimated,
        variant === 'transfer' && styles.transferBadge,
      ]}
    >
      {Glyph && (
        <Glyph
          size={isSelected ? 18 : 13}
          color={isHollow && isStrokeLegible ? strokeColor : contentColor}
        />
      )}
      {text ? (
        <Text allowFontScaling={false} style={[styles.badgeText, { color: contentColor }]}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function MarkerGlyph({ marker }: { marker: MapMarker }): ReactElement {
  return marker.icon || marker.text ? <BadgeGlyph marker={marker} /> : <DotGlyph marker={marker} />;
}

/** The box's width is an estimate, so the text is aligned to the edge beside the marker. */
function alignLabel({ left, width }: MapLabel): { x: number; textAnchor: TextAnchor } {
  if (left >= 0) return { x: HALO_WIDTH / 2, textAnchor: 'start' };
  if (left + width <= 0) return { x: width - HALO_WIDTH / 2, textAnchor: 'end' };
  return { x: width / 2, textAnchor: 'middle' };
}

/** Text with a halo, which keeps it legible over lines and water. */
export function LabelGlyph(props: { label: MapLabel; haloColor: string }): ReactElement {
  const { label, haloColor } = props;
  const { colors } = useAppTheme();
  const textProps = {
    ...alignLabel(label),
    y: label.height / 2 + label.fontSize * 0.36,
    fontSize: label.fontSize,
    fontFamily: LABEL_FONT_FAMILY,
    fontWeight: '700',
  } as const;
  return (
    <Svg width={label.width} height={label.height}>
      <SvgText {...textProps} stroke={haloColor} strokeWidth={HALO_WIDTH} strokeLinejoin="round">
        {label.text}
      </SvgText>
      <SvgText {...textProps} fill={colors.onSurface}>
        {label.text}
      </SvgText>
    </Svg>
  );
}

const styles = StyleSheet.create({
  glyph: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  transferBadge: { borderRadius: RADIUS.control },
  estimated: { borderStyle: 'dashed' },
  transferCenter: { width: 5, height: 5, borderRadius: RADIUS.pill },
  badgeText: {
    fontSize: 10,
    lineHeight: BADGE_LINE_HEIGHT,
    textAlign: 'center',
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
  },
});
