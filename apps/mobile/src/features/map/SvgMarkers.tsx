import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  getMarkerSize,
  getMarkerZIndex,
  LabelGlyph,
  MARKER_MOVE_DURATION_MS,
  MarkerGlyph,
} from '../../components/MapGlyphs';
import { Touchable } from '../../components/Touchable';
import { createProjection, type Point } from '../../geo/camera';
import type { MapMarker, MapViewProps } from '../../services/map';
import { useAppTheme } from '../../theme/theme';

const MOVE_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: MARKER_MOVE_DURATION_MS,
  transitionTimingFunction: 'linear',
} as const;

interface MarkerProps extends Pick<MapViewProps, 'onLongPress'> {
  marker: MapMarker;
  point: Point;
}

/** The target is only the glyph, so that it covers no neighbour; the view handles a near miss. */
function SvgMarker({ marker, point, onLongPress }: MarkerProps): ReactElement {
  const isReducedMotion = useReducedMotion();
  const { width, height } = getMarkerSize(marker);
  const placement = {
    zIndex: getMarkerZIndex(marker),
    marginLeft: -width / 2,
    marginTop: -height / 2,
    transform: [{ translateX: point.x }, { translateY: point.y }],
    pointerEvents: marker.onPress ? 'auto' : 'none',
  } as const;
  const targetProps = {
    'aria-label': marker.accessibilityLabel,
    children: <MarkerGlyph marker={marker} />,
  };
  const target = marker.onPress ? (
    <Touchable
      {...targetProps}
      onPress={marker.onPress}
      onLongPress={onLongPress && (() => onLongPress({ lat: marker.lat, lon: marker.lon }))}
    />
  ) : (
    <View {...targetProps} accessible role="img" />
  );
  if (!marker.isMoving || isReducedMotion) {
    return <View style={[styles.centered, placement]}>{target}</View>;
  }
  return (
    <Animated.View style={[styles.centered, placement, MOVE_TRANSITION]}>{target}</Animated.View>
  );
}

type Props = Pick<MapViewProps, 'camera' | 'markers' | 'labels' | 'isSchematic' | 'onLongPress'>;

export function SvgMarkers(props: Props): ReactElement {
  const { camera, markers, labels, isSchematic, onLongPress } = props;
  const { colors } = useAppTheme();
  const project = createProjection(camera);
  return (
    <>
      {labels.map((label) => {
        const { x, y } = project(label);
        const offset = { marginLeft: x + label.left, marginTop: y + label.top };
        return (
          <View key={label.id} aria-hidden style={[styles.centered, styles.label, offset]}>
            <LabelGlyph label={label} haloColor={isSchematic ? colors.surface : colors.mapLand} />
          </View>
        );
      })}
      {markers.map((marker) => (
        <SvgMarker
          key={marker.id}
          marker={marker}
          point={project(marker)}
          onLongPress={onLongPress}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute', left: '50%', top: '50%' },
  label: { pointerEvents: 'none' },
});
