import type { MouseEvent } from 'react';

/** `detail` counts pointer clicks, so it is 0 for Enter and Space. */
export function isKeyboardClick(event: MouseEvent): boolean {
  return event.detail === 0;
}
