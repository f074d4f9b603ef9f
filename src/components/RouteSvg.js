import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import { projectPolyline } from './projectPolyline';
import { createLinePath, ROUND_STROKE } from './svgPaths';

/** A route and its start point at a known size. Memoised, because lists render many. */
export const RouteSvg = memo(function RouteSvg({
  polyline,
  width,
  height,
  padding,
  color,
  strokeWidth,
  isDashed,
}) {
  const { colors } = useTheme();
  const points = projectPolyline(polyline, { width, height, padding });

  return (
    <Svg width={width} height={height}>
      <Path
        {...ROUND_STROKE}
        d={createLinePath(points)}
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeDasharray={isDashed ? [strokeWidth, strokeWidth * 2.2] : undefined}
      />
      <Circle
        cx={points[0].x}
        cy={points[0].y}
        r={strokeWidth * 1.9}
        fill={colors.accentFill}
        stroke={colors.onFill}
        strokeWidth={strokeWidth * 0.7}
      />
    </Svg>
  );
});
