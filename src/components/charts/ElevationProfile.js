import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/useTheme';
import { createLinePath, ROUND_STROKE } from '../svgPaths';
import { ChartFrame } from './ChartFrame';

// A smaller range would stretch a flat riverside route into mountains.
const MIN_RANGE_M = 100;
const TOP_INSET = 2;
const BOTTOM_INSET = 7;

/** `elevationsM` are evenly spaced along the route. Renders nothing for fewer than two. */
export function ElevationProfile({ elevationsM, height = 48 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElevation } = useFormatters();

  if (!elevationsM || elevationsM.length < 2) {
    return null;
  }

  const lowestM = Math.min(...elevationsM);
  const highestM = Math.max(...elevationsM);
  const scale = (height - TOP_INSET - BOTTOM_INSET) / Math.max(highestM - lowestM, MIN_RANGE_M);
  const range = { lowest: formatElevation(lowestM), highest: formatElevation(highestM) };

  function renderProfile(width) {
    const linePath = createLinePath(
      elevationsM.map((elevationM, index) => ({
        x: (width * index) / (elevationsM.length - 1),
        y: height - BOTTOM_INSET - (elevationM - lowestM) * scale,
      })),
    );
    return (
      <Svg width={width} height={height}>
        <Path d={`${linePath}V${height}H0Z`} fill={colors.accent} fillOpacity={0.14} />
        <Path {...ROUND_STROKE} d={linePath} stroke={colors.accent} strokeWidth={2} />
      </Svg>
    );
  }

  return (
    <ChartFrame label={t('elevationProfile', range)} height={height}>
      {renderProfile}
    </ChartFrame>
  );
}
