import type { Photo } from '../records/submission.ts';

const MARKUP_COLOR = '#FF2D20';
const MARKUP_OUTLINE_COLOR = '#FFFFFF';

export interface StrokeLayer {
  color: string;
  /** In the coordinates of the paths. */
  width: number;
}

/**
 * Returns the layers to stroke `markupPaths` with, bottom first, with round caps and joins and no
 * fill. The outline keeps a mark visible on red equipment.
 */
export function getMarkupLayers({ width, height }: Pick<Photo, 'width' | 'height'>): StrokeLayer[] {
  const strokeWidth = Math.max(width, height) / 100;
  return [
    { color: MARKUP_OUTLINE_COLOR, width: strokeWidth * 1.75 },
    { color: MARKUP_COLOR, width: strokeWidth },
  ];
}
