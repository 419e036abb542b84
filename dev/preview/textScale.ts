import { Dimensions, type TextProps } from 'react-native';
import { previewSettings } from './previewSettings';

const TEXT_SELECTOR = '.phone :is([dir=auto], [dir=auto] span, input, textarea)';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web keeps the scaling props out of the DOM, so they are read from React's tree. */
function findMaxScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Sets the variables that the `.text-scaled` rule of preview.css applies. */
function scaleTexts(): void {
  const { fontScale } = previewSettings.getState();
  document.body.classList.remove('text-scaled');
  if (fontScale === 1) {
    return;
  }
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.setProperty('--text-scale', `${Math.min(fontScale, findMaxScale(element))}`);
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
  }
  document.body.classList.add('text-scaled');
}

function setWindowFontScale(): void {
  Dimensions.get('window').fontScale = previewSettings.getState().fontScale;
}

/** Emulates the system's text size, which react-native-web ignores. Call it before the first render. */
export function emulateTextScale(): void {
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
  new MutationObserver(scaleTexts).observe(document.body, { childList: true, subtree: true });
  previewSettings.subscribe((settings, previousSettings) => {
    if (settings.fontScale !== previousSettings.fontScale) {
      scaleTexts();
      // Makes `useWindowDimensions` read the new scale.
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
