import { fitSize, type Photo } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MediaImage } from './MediaImage';
import { clampOffset } from './photoGeometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 60;

type Transform = { scale: number; x: number; y: number };

interface ZoomablePhotoProps {
  photo: Photo;
  accessibilityLabel: string;
  /** A horizontal swipe while not zoomed: 1 for the next photo, -1 for the previous one. */
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({
  photo,
  accessibilityLabel,
  onSwipe,
}: ZoomablePhotoProps): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const photoSize = fitSize(photo, viewport);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const isSwipe = useSharedValue(false);

  const clampTransform = (scale: number, x: number, y: number): Transform => {
    'worklet';
    return {
      scale,
      x: clampOffset(x, photoSize.width * scale, viewport.width),
      y: clampOffset(y, photoSize.height * scale, viewport.height),
    };
  };

  /** Keeps the part of the photo under the focal point in position. */
  const getZoomTransform = (nextScale: number, focalX: number, focalY: number): Transform => {
    'worklet';
    const { scale, x, y } = transform.get();
    const growth = nextScale / scale - 1;
    return clampTransform(
      nextScale,
      x - (focalX - viewport.width / 2 - x) * growth,
      y - (focalY - viewport.height / 2 - y) * growth,
    );
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwipe.set(false);
      const nextScale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomTransform(nextScale, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwipe.set(transform.get().scale === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(
        isSwipe.get()
          ? { scale, x: x + changeX, y }
          : clampTransform(scale, x + changeX, y + changeY),
      );
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (!isSwipe.get()) {
        return;
      }
      transform.set(withTiming({ scale: 1, x: 0, y: 0 }));
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = transform.get().scale === 1 ? DOUBLE_TAP_SCALE : 1;
      transform.set(withTiming(getZoomTransform(nextScale, x, y)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={animatedStyle}>
          <MediaImage photo={photo} fit="contain" style={photoSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
