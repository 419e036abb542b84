import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { getDistance, type Point } from './strokePaths';
import { Strokes, type StrokesProps } from './Strokes';

/** In screen points. Closer samples are touch jitter. */
const MIN_SAMPLE_DISTANCE = 2;

interface DrawingSurfaceProps extends Omit<StrokesProps, 'fit'> {
  accessibilityLabel: string;
  /** Receives a gesture's points in canvas coordinates. Null draws nothing. */
  buildPath: (points: Point[]) => string | null;
  onAddPath: (path: string) => void;
}

/** Fills its parent, which must have the aspect ratio of `canvasSize`. */
export function DrawingSurface({
  accessibilityLabel,
  buildPath,
  onAddPath,
  canvasSize,
  paths,
  ...strokesProps
}: DrawingSurfaceProps): ReactNode {
  const viewWidthRef = useRef(canvasSize.width);
  const pointsRef = useRef<Point[]>([]);
  const [activePath, setActivePath] = useState<string | null>(null);

  function addPoint({ x, y }: Point): void {
    const scale = canvasSize.width / viewWidthRef.current;
    const point = {
      x: clamp(x * scale, 0, canvasSize.width),
      y: clamp(y * scale, 0, canvasSize.height),
    };
    const previous = pointsRef.current.at(-1);
    if (!previous || getDistance(previous, point) >= MIN_SAMPLE_DISTANCE * scale) {
      pointsRef.current.push(point);
      setActivePath(buildPath(pointsRef.current));
    }
  }

  function finishStroke(): void {
    const path = buildPath(pointsRef.current);
    pointsRef.current = [];
    setActivePath(null);
    if (path !== null) {
      onAddPath(path);
    }
  }

  // With no minimum distance, the gesture activates before a surrounding scroll view can take it.
  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: finishStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={event => {
          viewWidthRef.current = event.nativeEvent.layout.width;
        }}
        style={styles.surface}
      >
        <Strokes
          canvasSize={canvasSize}
          paths={activePath === null ? paths : [...paths, activePath]}
          {...strokesProps}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
