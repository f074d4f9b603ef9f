import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { Column } from '../Column';
import { useRouteCursor } from '../map/RouteCursor';
import { Row } from '../Row';
import { useLayoutSize } from '../useLayoutSize';
import { AxisLabel, ChartAxes, VALUE_AXIS_WIDTH } from './ChartAxes';
import { GradientLegend } from './GradientLegend';
import { PLOT_TOP_PADDING } from './plotLayout';
import { computeElevationY, ProfileArea } from './ProfileArea';
import { CursorLabel, CursorRule } from './ProfileCursor';
import { computeElevationAxis, sampleProfile } from './profileGeometry';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_RATIOS = { increment: 0.05, decrement: -0.05 };

/** A tap or a horizontal drag. A vertical drag is left to the enclosing scroll view. */
function useCursorGesture(onMove) {
  const panGesture = usePanGesture({
    testID: 'profile-pan',
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: onMove,
    onUpdate: onMove,
  });
  const tapGesture = useTapGesture({ maxDistance: 10, onActivate: onMove });
  return useCompetingGestures(panGesture, tapGesture);
}

/**
 * The profile of a route or an activity, on which a touch or a screen reader moves the route cursor.
 *
 * @param {object} props
 * @param {{elevationProfile: number[], distanceKm: number, isOverview?: boolean}} props.line
 */
export function ElevationProfile({ line, height = 84 }) {
  const { t } = useTranslation('routes');
  const formatters = useFormatters();
  const [cursorKm, setCursorKm] = useRouteCursor();
  const { width, onLayout } = useLayoutSize();
  const gesture = useCursorGesture(({ x }) =>
    moveCursor((x - VALUE_AXIS_WIDTH) / (width - VALUE_AXIS_WIDTH)),
  );

  const { convertToDisplay, formatDistance, formatElevation, formatNumber, formatValue } =
    formatters;
  const { elevationProfile, distanceKm } = line;
  const axis = computeElevationAxis(elevationProfile, formatters);
  const extremes = {
    lowest: formatElevation(Math.min(...elevationProfile)),
    highest: formatElevation(Math.max(...elevationProfile)),
  };
  const hasCursor = cursorKm !== null;
  const cursorRatio = Math.min(1, (cursorKm ?? 0) / distanceKm);
  const { elevationM, gradientPercent } = sampleProfile(line, cursorKm ?? 0);
  const cursorText = joinFacts([
    formatDistance(cursorKm ?? 0),
    formatElevation(elevationM),
    !line.isOverview && `${formatNumber(gradientPercent)}%`,
  ]);

  function moveCursor(ratio) {
    setCursorKm(distanceKm * Math.max(0, Math.min(1, ratio)));
  }

  function renderPlot(plotWidth) {
    return (
      <>
        <ProfileArea line={line} width={plotWidth} height={height} />
        {hasCursor && (
          <CursorRule
            x={cursorRatio * plotWidth}
            y={computeElevationY(elevationM, { ...axis, height })}
            height={PLOT_TOP_PADDING + height}
          />
        )}
      </>
    );
  }

  return (
    <Column gap="sm">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('common:elevationProfile', extremes)}
          aria-valuetext={cursorText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveCursor(cursorRatio + ACCESSIBILITY_STEP_RATIOS[nativeEvent.actionName])
          }
          onLayout={onLayout}
        >
          <View style={styles.header}>
            {hasCursor ? (
              <CursorLabel ratio={cursorRatio} text={cursorText} />
            ) : (
              <AxisLabel>{t('profile.extremes', extremes)}</AxisLabel>
            )}
          </View>
          <ChartAxes
            labels={[]}
            height={height}
            minValue={convertToDisplay('elevation', axis.minM)}
            maxValue={convertToDisplay('elevation', axis.maxM)}
            hasValueAxis
          >
            {renderPlot}
          </ChartAxes>
          <Row justify="space-between" style={styles.distanceAxis}>
            <AxisLabel isFlexible>0</AxisLabel>
            <AxisLabel>{formatValue('distance', distanceKm / 2)}</AxisLabel>
            <AxisLabel align="right" isFlexible>
              {formatDistance(distanceKm)}
            </AxisLabel>
          </Row>
        </View>
      </GestureDetector>
      {!line.isOverview && <GradientLegend />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { height: 25 },
  distanceAxis: { marginTop: 4, marginLeft: VALUE_AXIS_WIDTH },
});
