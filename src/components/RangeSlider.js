import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';
import { useLayoutSize } from './useLayoutSize';

/** The distance from each edge of the slider to the positions of `min` and `max`. */
export const THUMB_INSET = THUMB_SIZE / 2;

/** Selects two different whole numbers. */
export function RangeSlider({
  label,
  min,
  max,
  values: [lowerValue, upperValue],
  onChange,
  formatValue,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();

  const unitWidth = Math.max(0, width - THUMB_SIZE) / (max - min);
  const lowerX = THUMB_INSET + (lowerValue - min) * unitWidth;
  const upperX = THUMB_INSET + (upperValue - min) * unitWidth;

  return (
    <View onLayout={onLayout} style={styles.slider}>
      <View style={styles.track}>
        <View style={[styles.selection, { left: lowerX, width: upperX - lowerX }]} />
      </View>
      <SliderThumb
        label={t('rangeSlider.lower', { label })}
        value={lowerValue}
        valueText={formatValue(lowerValue)}
        min={min}
        max={upperValue - 1}
        unitWidth={unitWidth}
        centerX={lowerX}
        onChange={value => onChange([value, upperValue])}
      />
      <SliderThumb
        label={t('rangeSlider.upper', { label })}
        value={upperValue}
        valueText={formatValue(upperValue)}
        min={lowerValue + 1}
        max={max}
        unitWidth={unitWidth}
        centerX={upperX}
        onChange={value => onChange([lowerValue, value])}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center', userSelect: 'none' },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.muted },
  selection: { height: '100%', backgroundColor: colors.accent },
}));
