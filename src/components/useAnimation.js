import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const ENTRANCE_DURATION_MS = 220;
const BURST_DURATION_MS = 700;
const PULSE_DURATION_MS = 1400;

/**
 * Returns a function that stops `animation`. With reduced motion, `value` jumps to `endValue`.
 * `onEnd` is called when the animation finishes or is stopped.
 */
export function startAnimation(animation, { value, endValue, onEnd }) {
  animation.start(onEnd);
  AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
    if (isMotionReduced) {
      animation.stop();
      value.setValue(endValue);
    }
  });
  return () => animation.stop();
}

/** Animates a value from 0 to 1 on mount. */
function useAnimatedProgress(createAnimation) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(
    () => startAnimation(createAnimation(progress), { value: progress, endValue: 1 }),
    [createAnimation, progress],
  );

  return progress;
}

function createTiming(progress, duration, easing) {
  return Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: true });
}

function createEntrance(progress) {
  return createTiming(progress, ENTRANCE_DURATION_MS, Easing.out(Easing.cubic));
}

function createBurst(progress) {
  return createTiming(progress, BURST_DURATION_MS, Easing.out(Easing.cubic));
}

function createPulse(progress) {
  return Animated.loop(createTiming(progress, PULSE_DURATION_MS, Easing.linear));
}

/** The style of an Animated.View that slides into position from `offsetY` points below it. */
export function useSlideInStyle(offsetY) {
  const progress = useAnimatedProgress(createEntrance);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return { transform: [{ translateY }] };
}

/** The styles of an Animated.View that overshoots its size, and of a ring that expands around it. */
export function useBurstStyles() {
  const progress = useAnimatedProgress(createBurst);
  const scale = progress.interpolate({ inputRange: [0, 0.75, 1], outputRange: [0.4, 1.18, 1] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-60deg', '0deg'] });
  return {
    centerStyle: { transform: [{ scale }] },
    ringStyle: { opacity: progress, transform: [{ scale: progress }, { rotate }] },
  };
}

export function usePulseStyle() {
  const progress = useAnimatedProgress(createPulse);
  return { opacity: progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] }) };
}
