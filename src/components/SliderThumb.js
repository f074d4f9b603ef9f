import { useRef } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export const THUMB_SIZE = 28;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * One handle of a RangeSlider, moved by dragging or by a screen reader's adjust gesture.
 * `centerX` is its position in the parent, and `unitWidth` the drag distance that adds 1.
 */
export function SliderThumb({ label, value, valueText, min, max, unitWidth, centerX, onChange }) {
  const styles = useStyles();
  const dragStart = useRef(null);

  function changeValue(requestedValue) {
    const nextValue = Math.min(max, Math.max(min, Math.round(requestedValue)));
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
    const dragDistance = nativeEvent.pageX - dragStart.current.pageX;
    changeValue(dragStart.current.value + dragDistance / unitWidth);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    changeValue(nativeEvent.actionName === 'increment' ? value + 1 : value - 1);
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
