import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createThemedStyles } from '../theme/createThemedStyles';

export const THUMB_SIZE = 28;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * One handle of a RangeSlider, moved by dragging or by a screen reader's adjust gesture.
 * `centerX` is its position in the parent, and `unitWidth` the drag distance that adds 1.
 */
export function SliderThumb({ label, value, valueText, min, max, unitWidth, centerX, onChange }) {
  const styles = useStyles();
  const dragStartValue = useRef(value);
  const gesture = usePanGesture({
    testID: label,
    // Activates before an enclosing scroll view does, whatever the direction of the drag.
    minDistance: 0,
    onBegin: () => {
      dragStartValue.current = value;
    },
    onUpdate: ({ translationX }) => changeValue(dragStartValue.current + translationX / unitWidth),
  });

  function changeValue(requestedValue) {
    const nextValue = Math.min(max, Math.max(min, Math.round(requestedValue)));
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function handleAccessibilityAction({ nativeEvent }) {
    changeValue(nativeEvent.actionName === 'increment' ? value + 1 : value - 1);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.touchTarget, { left: centerX }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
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
