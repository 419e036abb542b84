import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SlideInProps extends ViewProps {
  /** The starting vertical offset in points; negative slides down. */
  distance: number;
  durationMs: number;
}

/** Fades and slides in on mount. Reanimated skips the motion when the system asks for less. */
export function SlideIn({ distance, durationMs, style, ...viewProps }: SlideInProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: durationMs })), [progress, durationMs]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
