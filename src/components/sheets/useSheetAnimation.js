import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, PanResponder, useWindowDimensions } from 'react-native';
import { startAnimation } from '../useAnimation';

const SLIDE_IN = { duration: 260, easing: Easing.out(Easing.cubic), useNativeDriver: true };
const SLIDE_OUT = { duration: 180, easing: Easing.in(Easing.quad), useNativeDriver: true };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY_PER_MS = 0.8;

function createSlideIn(offsetY) {
  return Animated.timing(offsetY, { ...SLIDE_IN, toValue: 0 });
}

function createDragResponder(offsetY, dismissSheet) {
  function handleRelease(_event, { dy, vy }) {
    if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY_PER_MS) {
      dismissSheet();
    } else {
      createSlideIn(offsetY).start();
    }
  }

  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_event, { dy }) => offsetY.setValue(Math.max(0, dy)),
    onPanResponderRelease: handleRelease,
    onPanResponderTerminate: handleRelease,
  });
}

/**
 * Slides a sheet in on mount. `dismissSheet`, or dragging down the view that has `dragHandlers`,
 * slides it out and then calls `onClose`. A sheet that stays mounted after that slides in again.
 */
export function useSheetAnimation(onClose) {
  const { height } = useWindowDimensions();
  const [offsetY] = useState(() => new Animated.Value(height));
  const [isDismissing, setIsDismissing] = useState(false);
  const dismissSheet = () => setIsDismissing(true);
  const [dragResponder] = useState(() => createDragResponder(offsetY, dismissSheet));

  const finishDismissal = useEffectEvent(() => {
    setIsDismissing(false);
    onClose();
  });

  useEffect(() => {
    if (!isDismissing) {
      return startAnimation(createSlideIn(offsetY), { value: offsetY, endValue: 0 });
    }
    return startAnimation(Animated.timing(offsetY, { ...SLIDE_OUT, toValue: height }), {
      value: offsetY,
      endValue: height,
      onEnd: () => finishDismissal(),
    });
  }, [height, isDismissing, offsetY]);

  return {
    dismissSheet,
    dragHandlers: dragResponder.panHandlers,
    panelStyle: { transform: [{ translateY: offsetY }] },
    scrimStyle: { opacity: offsetY.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
  };
}
