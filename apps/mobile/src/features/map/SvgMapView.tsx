import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createProjection,
  getPositionAt,
  panCamera,
  zoomCamera,
  type Point,
} from '../../geo/camera';
import type { MapCamera, MapViewProps } from '../../services/map';
import { useAppTheme } from '../../theme/theme';
import { TOUCH_TARGET } from '../../theme/tokens';
import { findNearestLine, findNearestPosition } from './hitTest';
import { SvgMarkers } from './SvgMarkers';
import { SvgShapes } from './SvgShapes';

/** How far the drawing extends beyond each edge, for a pan to reveal. */
const OVERSCAN = 160;
const DOUBLE_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 10;

/** The map as drawn for `camera`, transformed on the UI thread to follow `liveCamera`. */
function Canvas(props: MapViewProps & { liveCamera: SharedValue<MapCamera> }): ReactElement {
  const { camera, liveCamera, lines, circles, isSchematic } = props;
  const width = props.size.width + 2 * OVERSCAN;
  const height = props.size.height + 2 * OVERSCAN;
  const toOffset = ({ x, y }: Point): Point => ({ x: x - width / 2, y: y - height / 2 });

  const followStyle = useAnimatedStyle(() => {
    const { x, y } = createProjection(liveCamera.get())(camera);
    const scale = 2 ** (liveCamera.get().zoom - camera.zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: TOUCH_TARGET,
    onActivate: (event) => props.onCameraChange(zoomCamera(camera, 2, toOffset(event))),
  });
  const tap = useTapGesture({
    testID: 'map-tap',
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => {
      const position = getPositionAt(camera, toOffset(event));
      const target =
        findNearestPosition(
          props.markers.filter(({ onPress }) => onPress),
          position,
          camera.zoom,
        ) ??
        findNearestLine(
          lines.filter(({ onPress }) => onPress),
          position,
          camera.zoom,
        );
      if (target) target.onPress?.();
      else props.onPress?.(position);
    },
  });
  const longPress = useLongPressGesture({
    testID: 'map-long-press',
    runOnJS: true,
    onActivate: (event) => props.onLongPress?.(getPositionAt(camera, toOffset(event))),
  });
  const presses = useCompetingGestures(longPress, useExclusiveGestures(doubleTap, tap));

  return (
    <Animated.View style={[styles.canvas, { width, height }, followStyle]}>
      <GestureDetector gesture={presses}>
        <View aria-hidden collapsable={false}>
          <SvgShapes {...{ camera, lines, circles, isSchematic, width, height }} />
        </View>
      </GestureDetector>
      <SvgMarkers {...props} />
    </Animated.View>
  );
}

/** The map without tiles. It is redrawn when a gesture ends. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const { camera, size, isSchematic, onCameraChange } = props;
  const { colors } = useAppTheme();
  const liveCamera = useSharedValue(camera);
  const activeGestureCount = useSharedValue(0);
  useLayoutEffect(() => liveCamera.set(camera), [camera, liveCamera]);

  const startGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(onCameraChange, liveCamera.get());
  };
  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onActivate: startGesture,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      liveCamera.set(panCamera(liveCamera.get(), { x: -changeX, y: -changeY }));
    },
    onDeactivate: endGesture,
  });
  const pinch = usePinchGesture({
    onActivate: startGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalOffset = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, focalOffset));
    },
    onDeactivate: endGesture,
  });

  const backgroundColor = isSchematic ? colors.surface : colors.mapWater;
  return (
    <GestureDetector gesture={useSimultaneousGestures(pan, pinch)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        {/* A new key replaces the drawing and its transform in the same frame. */}
        <Canvas key={Object.values(camera).join()} {...props} liveCamera={liveCamera} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
});
