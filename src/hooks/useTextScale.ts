import { useWindowDimensions } from 'react-native';
import { MaxTextScale } from '@/constants/typography';

/** Returns the factor by which the system enlarges text that is limited to `maxScale`. */
export function useTextScale(maxScale: number = MaxTextScale.content): number {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}

/** True when a long word needs a row's whole width, so icons and tags cannot sit beside it. */
export function useIsLargeText(): boolean {
  return useTextScale() > MaxTextScale.control;
}
