import { useRef, useState } from 'react';
import type Svg from 'react-native-svg';
import { useMediaWriter } from '@/hooks/useMedia';
import type { SignaturePadProps } from './SignaturePad';
import { isDot } from './strokePaths';

export interface SignaturePadState {
  /** Stray taps alone are not a signature. */
  isEmpty: boolean;
  clearPad: () => void;
  /** Stores the drawing as a PNG and returns its media id. The pad must still be mounted. */
  saveImage: () => Promise<string>;
  padProps: Pick<SignaturePadProps, 'svgRef' | 'paths' | 'onAddPath'>;
}

function exportPngBase64(svg: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!svg) {
      throw new Error('Signature export failed: the pad is not mounted');
    }
    // iOS calls back with no argument when rendering fails.
    svg.toDataURL(base64 =>
      base64 ? resolve(base64) : reject(new Error('Signature export failed: no image data')),
    );
  });
}

export function useSignaturePad(): SignaturePadState {
  const media = useMediaWriter();
  const svgRef = useRef<Svg>(null);
  const [paths, setPaths] = useState<string[]>([]);
  return {
    isEmpty: paths.every(isDot),
    clearPad: () => setPaths([]),
    saveImage: async () => media.saveSignatureImage(await exportPngBase64(svgRef.current)),
    padProps: { svgRef, paths, onAddPath: path => setPaths(current => [...current, path]) },
  };
}
