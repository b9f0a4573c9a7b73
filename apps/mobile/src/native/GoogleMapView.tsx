import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapMarker as GoogleMarker,
  type Region,
} from 'react-native-maps';

import {
  DEFAULT_LINE_WIDTH,
  getMarkerSize,
  getMarkerZIndex,
  LabelGlyph,
  LINE_DASH_PATTERN,
  MARKER_MOVE_DURATION_MS,
  MarkerGlyph,
} from '../components/MapGlyphs';
import { getZoomForSpan, MAX_ZOOM, MIN_ZOOM, toPosition } from '../geo/camera';
import type { Position } from '../services/location';
import type { MapCamera, MapLabel, MapMarker, MapViewProps } from '../services/map';
import { getMapColor } from '../theme/mapColors';
import { useAppTheme } from '../theme/theme';
import { TOUCH_TARGET } from '../theme/tokens';
import { createGoogleMapStyle } from './googleMapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

function toGoogleCamera(camera: MapCamera): Camera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function addOpacity(colorHex: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return colorHex + alphaHex.padStart(2, '0');
}

/** A marker's view is captured once as an image, so a new appearance needs a new key. */
function getMarkerKey({ id, colorHex, text, variant, isSelected }: MapMarker): string {
  return [id, colorHex, text, variant, isSelected].join('/');
}

const Shapes = memo(function Shapes({ lines, circles }: Pick<MapViewProps, 'lines' | 'circles'>) {
  const theme = useAppTheme();
  return (
    <>
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={toLatLng(circle)}
          radius={circle.radiusM}
          fillColor={addOpacity(circle.colorHex, circle.opacity)}
          strokeWidth={0}
        />
      ))}
      {lines.map((line, index) => (
        <Polyline
          key={line.id}
          coordinates={line.coordinates.map((pair) => toLatLng(toPosition(pair)))}
          strokeColor={getMapColor(line.colorHex, theme)}
          strokeWidth={line.width ?? DEFAULT_LINE_WIDTH}
          lineDashPattern={line.isDashed ? LINE_DASH_PATTERN : undefined}
          zIndex={index}
          tappable={line.onPress !== undefined}
          onPress={line.onPress}
        />
      ))}
    </>
  );
});

function GlyphMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { lat, lon, isMoving } = marker;
  const markerRef = useRef<GoogleMarker>(null);
  const [initialPosition] = useState({ lat, lon });
  useEffect(() => {
    if (!isMoving) return;
    markerRef.current?.animateMarkerToCoordinate(toLatLng({ lat, lon }), MARKER_MOVE_DURATION_MS);
  }, [isMoving, lat, lon]);
  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(isMoving ? initialPosition : marker)}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(marker)}
      tracksViewChanges={false}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
      stopPropagation
    >
      <View style={[styles.target, { width: Math.max(getMarkerSize(marker).width, TOUCH_TARGET) }]}>
        <MarkerGlyph marker={marker} />
      </View>
    </Marker>
  );
}

function LabelMarker({ label }: { label: MapLabel }): ReactElement {
  const { colors } = useAppTheme();
  // An anchor must lie inside the view, so padding extends the view to the labelled position.
  const paddingLeft = Math.max(label.left, 0);
  const paddingTop = Math.max(label.top, 0);
  const width = Math.max(paddingLeft + label.width, -label.left);
  const height = Math.max(paddingTop + label.height, -label.top);
  return (
    <Marker
      coordinate={toLatLng(label)}
      anchor={{ x: (paddingLeft - label.left) / width, y: (paddingTop - label.top) / height }}
      tracksViewChanges={false}
      tappable={false}
    >
      <View collapsable={false} style={{ width, height, paddingLeft, paddingTop }}>
        <LabelGlyph label={label} haloColor={colors.mapLand} />
      </View>
    </Marker>
  );
}

export function GoogleMapView(props: MapViewProps): ReactElement {
  const { camera, size, lines, circles, markers, labels, onPress, onLongPress } = props;
  const theme = useAppTheme();
  const mapStyle = useMemo(() => createGoogleMapStyle(theme), [theme]);
  const mapRef = useRef<MapView>(null);
  const reportedCamera = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera !== reportedCamera.current) {
      mapRef.current?.animateCamera(toGoogleCamera(camera));
    }
  }, [camera, isReady]);

  function reportRegion(region: Region): void {
    // The view reports its default region before it has applied `initialCamera`.
    if (!isReady) return;
    const zoom = getZoomForSpan(region.longitudeDelta, size.width);
    reportedCamera.current = { ...fromLatLng(region), zoom };
    props.onCameraChange(reportedCamera.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialCamera={toGoogleCamera(camera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      <Shapes lines={lines} circles={circles} />
      {labels.map((label) => (
        <LabelMarker key={[label.id, label.text, label.left, label.top].join('/')} label={label} />
      ))}
      {markers.map((marker) => (
        <GlyphMarker key={getMarkerKey(marker)} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
