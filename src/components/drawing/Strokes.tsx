import type { Size, StrokeLayer } from '@rondel/domain';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export interface StrokesProps {
  svgRef?: Ref<Svg>;
  /** The coordinate space of `paths`. */
  canvasSize: Size;
  paths: string[];
  layers: StrokeLayer[];
  fit?: 'contain' | 'cover';
}

/** Draws `paths` over the whole of its parent. */
export function Strokes({ svgRef, canvasSize, paths, layers, fit }: StrokesProps): ReactNode {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg
        ref={svgRef}
        width="100%"
        height="100%"
        viewBox={`0 0 ${canvasSize.width} ${canvasSize.height}`}
        preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {layers.map(({ color, width }) =>
          paths.map((path, index) => (
            <Path
              key={index}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
