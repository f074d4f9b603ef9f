import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/useTheme';
import { createLinePath, ROUND_STROKE } from '../svgPaths';
import { PLOT_TOP_PADDING } from './plotLayout';
import { computeElevationAxis, GRADIENT_CLASSES, listGradientBands } from './profileGeometry';

/** The distance from the top of a ProfileArea of `height` to `elevationM`. */
export function computeElevationY(elevationM, { minM, maxM, height }) {
  return PLOT_TOP_PADDING + height * Math.min(1, (maxM - elevationM) / (maxM - minM));
}

/** A line's `elevationProfile`, filled with the colours of its gradients. */
export const ProfileArea = memo(function ProfileArea({ line, width, height }) {
  const { colors } = useTheme();
  const formatters = useFormatters();

  const { elevationProfile } = line;
  const axis = computeElevationAxis(elevationProfile, formatters);
  const bands = listGradientBands(line);
  const bottomY = PLOT_TOP_PADDING + height;
  const points = elevationProfile.map((elevationM, index) => ({
    x: (width * index) / (elevationProfile.length - 1),
    y: computeElevationY(elevationM, { ...axis, height }),
  }));

  function createAreaPath({ startIndex, endIndex }) {
    const topPath = createLinePath(points.slice(startIndex, endIndex + 1));
    return `${topPath}V${bottomY}H${points[startIndex].x.toFixed(1)}Z`;
  }

  // One path for each colour, because separate paths would show seams between them.
  function renderGradientClass({ color }) {
    const paths = bands.filter(band => band.color === color).map(createAreaPath);
    return paths.length > 0 && <Path key={color} d={paths.join('')} fill={colors[color]} />;
  }

  return (
    <Svg width={width} height={bottomY + 1}>
      <Path
        d={createAreaPath({ startIndex: 0, endIndex: points.length - 1 })}
        fill={colors.muted}
      />
      {GRADIENT_CLASSES.map(renderGradientClass)}
      <Path {...ROUND_STROKE} d={createLinePath(points)} stroke={colors.text} strokeWidth={1.5} />
    </Svg>
  );
});
