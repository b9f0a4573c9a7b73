import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { DEFAULT_LINE_WIDTH, LINE_DASH_PATTERN } from '../../components/MapGlyphs';
import { createProjection, getMetresPerPoint } from '../../geo/camera';
import type { MapSize, MapViewProps } from '../../services/map';
import { getMapColor } from '../../theme/mapColors';
import { useAppTheme } from '../../theme/theme';
import { getCoastline } from './coastline';
import { buildPath } from './svgPaths';

type Props = Pick<MapViewProps, 'camera' | 'lines' | 'circles' | 'isSchematic'> & MapSize;

const Land = memo(function Land({ camera, ...canvas }: Pick<Props, 'camera'> & MapSize) {
  const { colors } = useAppTheme();
  const path = getCoastline()
    .map((ring) => `${buildPath(ring, camera, canvas)}Z`)
    .join('');
  return (
    <Path d={path} fill={colors.mapLand} stroke={colors.mapCoastline} strokeLinejoin="round" />
  );
});

/** The land, circles and lines. Memoized, so that moving markers do not redraw them. */
export const SvgShapes = memo(function SvgShapes(props: Props): ReactElement {
  const { camera, lines, circles, isSchematic, width, height } = props;
  const theme = useAppTheme();
  const project = createProjection(camera);
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      {!isSchematic && <Land camera={camera} width={width} height={height} />}
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          cx={project(circle).x}
          cy={project(circle).y}
          r={circle.radiusM / getMetresPerPoint(camera)}
          fill={circle.colorHex}
          opacity={circle.opacity}
        />
      ))}
      {lines.map((line) => (
        <Path
          key={line.id}
          testID={`map-line-${line.id}`}
          d={buildPath(line.coordinates, camera, { width, height })}
          fill="none"
          stroke={getMapColor(line.colorHex, theme)}
          strokeWidth={line.width ?? DEFAULT_LINE_WIDTH}
          strokeDasharray={line.isDashed ? LINE_DASH_PATTERN : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
