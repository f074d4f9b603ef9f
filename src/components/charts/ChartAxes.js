import { StyleSheet, View } from 'react-native';
import { formatTrimmedNumber } from '../../i18n/numbers';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';
import { ChartFrame } from './ChartFrame';
import { PLOT_TOP_PADDING } from './plotLayout';

export const VALUE_AXIS_WIDTH = 40;

const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 24;
const RULE_FRACTIONS = [1, 0.5, 0];

export function AxisLabel(textProps) {
  return <Text variant="caption" allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

/**
 * Rules and labels around a plot that has one equal column for each entry of `labels`.
 * gifted-charts would truncate each label to its column, which is too narrow for a date.
 *
 * @param {object} props
 * @param {(plotWidth: number) => import('react').ReactNode} props.children
 */
export function ChartAxes({
  label,
  labels,
  height,
  minValue = 0,
  maxValue,
  hasValueAxis,
  children,
}) {
  const plotLeft = hasValueAxis ? VALUE_AXIS_WIDTH : 0;
  const frameHeight = PLOT_TOP_PADDING + height + (labels.some(Boolean) ? LABEL_HEIGHT : 0);

  function renderRule(fraction) {
    const top = PLOT_TOP_PADDING + height * (1 - fraction);
    return (
      <Row key={fraction} gap="none" style={[styles.rule, { top }]}>
        <AxisLabel style={styles.valueLabel}>
          {formatTrimmedNumber(minValue + (maxValue - minValue) * fraction)}
        </AxisLabel>
        <Divider style={styles.ruleLine} />
      </Row>
    );
  }

  function renderColumnLabel(text, index) {
    const left = `${(100 * (index + 0.5)) / labels.length}%`;
    return text ? (
      <AxisLabel key={index} align="center" style={[styles.columnLabel, { left }]}>
        {text}
      </AxisLabel>
    ) : null;
  }

  return (
    <ChartFrame label={label} height={frameHeight}>
      {width => (
        <>
          {hasValueAxis && RULE_FRACTIONS.map(renderRule)}
          <View style={{ marginLeft: plotLeft, height: frameHeight }}>
            {children(width - plotLeft)}
            {labels.map(renderColumnLabel)}
          </View>
        </>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', width: '100%', height: LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 },
  ruleLine: { flex: 1 },
  valueLabel: { width: VALUE_AXIS_WIDTH, fontSize: 11 },
  columnLabel: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
