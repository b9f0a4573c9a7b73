import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { useIsConnected } from '../../api/useIsConnected';
import { IconButton } from '../../components/IconButton';
import { fitCamera, getEnclosingBounds, getViewBounds, zoomCamera } from '../../geo/camera';
import type { MapBounds, MapSize, TransitMapProps } from '../../services/map';
import { useServices } from '../../services/services';
import { useAppTheme, useFontScale } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { MapButtons } from './MapButtons';
import { layOutMarkers } from './markerLayout';
import { SvgMapView } from './SvgMapView';
import { useMapCamera } from './useMapCamera';

const EMPTY: never[] = [];
const CENTER = { x: 0, y: 0 };
/** Of a footer or the zoom buttons. Nominal, so that a changing footer does not move the camera. */
const CONTROLS_HEIGHT = 100;
const LABEL_FONT_SIZE = 12;
// Larger labels would leave room for almost none.
const MAX_LABEL_SCALE = 1.4;

/** Every map in the app: on street tiles when they are available, and otherwise in SVG. */
export function TransitMap({
  lines = EMPTY,
  markers = EMPTY,
  circles = EMPTY,
  focusPositions = EMPTY,
  onBoundsChange,
  topInset = 0,
  bottomInset = 0,
  controls,
  footer,
  style,
  ref,
  ...viewProps
}: TransitMapProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const { TileMapView } = useServices();
  const hasTiles = useIsConnected() && TileMapView !== null && !viewProps.isSchematic;
  const MapView = hasTiles ? TileMapView : SvgMapView;

  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<MapSize>({ width, height });
  const avoidsControls =
    focusPositions.length > 0 && (footer !== undefined || viewProps.isSchematic);
  const [camera, setCamera] = useMapCamera(
    focusPositions,
    size,
    topInset,
    bottomInset + (avoidsControls ? CONTROLS_HEIGHT : 0),
  );
  const fontSize = LABEL_FONT_SIZE * Math.min(useFontScale(), MAX_LABEL_SCALE);
  // Real track has too many points to test each label against.
  const avoidedLines = viewProps.isSchematic ? lines : EMPTY;
  const layout = useMemo(
    () => layOutMarkers(markers, camera, size, fontSize, avoidedLines),
    [markers, camera, size, fontSize, avoidedLines],
  );

  const reportBounds = useEffectEvent((bounds: MapBounds, zoom: number) =>
    onBoundsChange?.(bounds, zoom),
  );
  useEffect(() => {
    reportBounds(getViewBounds(camera, size), camera.zoom);
  }, [camera, size]);
  useImperativeHandle(ref, () => ({
    focus: (positions) =>
      setCamera(fitCamera(getEnclosingBounds(positions), size, topInset, bottomInset)),
    moveCamera: (target) => setCamera(zoomCamera(target, 1, CENTER)),
  }));

  function updateSize({ nativeEvent: { layout: frame } }: LayoutChangeEvent): void {
    // A screen that is covered by another can be laid out with no size.
    if (frame.width > 0 && frame.height > 0) setSize({ width: frame.width, height: frame.height });
  }
  const zoomBy = (scale: number): void => setCamera(zoomCamera(camera, scale, CENTER));

  return (
    <View testID="map" style={[styles.map, style ?? styles.fill]} onLayout={updateSize}>
      {/* Google Maps applies a style only when it is mounted. */}
      <MapView
        key={String(dark)}
        {...viewProps}
        {...layout}
        {...{ camera, size, lines, circles }}
        onCameraChange={setCamera}
      />
      <View style={[styles.controls, { bottom: bottomInset + SPACING.md }]}>
        <MapButtons>
          <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => zoomBy(2)} />
          <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => zoomBy(0.5)} />
        </MapButtons>
        {controls && <MapButtons>{controls}</MapButtons>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // The margin keeps Google's logo visible, as its terms require.
  footer: { alignSelf: 'stretch', marginBottom: SPACING.lg, pointerEvents: 'box-none' },
});
