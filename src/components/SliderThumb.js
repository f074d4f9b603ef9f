import { useRef } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export const THUMB_SIZE = 28;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * One handle of a RangeSlider, moved by dragging or by a screen reader's adjust gesture.
 * `centerX` is its position in the parent, and `stepWidth` the drag distance of one `step`.
 */
export function SliderThumb({
  label,
  value,
  valueText,
  min,
  max,
  step,
  stepWidth,
  centerX,
  onChange,
}) {
  const styles = useStyles();
  const dragStart = useRef(null);

  function moveBySteps(startValue, stepCount) {
    const steppedValue = Math.round(startValue / step + stepCount) * step;
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function handleGrant({ nativeEvent }) {
    dragStart.current = { pageX: nativeEvent.pageX, value };
    // Returning true stops an enclosing Android scroll view from intercepting the drag.
    return true;
  }

  function handleMove({ nativeEvent }) {
    moveBySteps(dragStart.current.value, (nativeEvent.pageX - dragStart.current.pageX) / stepWidth);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    moveBySteps(value, nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={[styles.touchTarget, { left: centerX }]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  touchTarget: {
    position: 'absolute',
    marginLeft: -sizes.touchTarget / 2,
    padding: (sizes.touchTarget - THUMB_SIZE) / 2,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2.5,
    borderRadius: radii.pill,
    borderColor: colors.accent,
    backgroundColor: colors.onFill,
    ...shadows.raised,
  },
}));
