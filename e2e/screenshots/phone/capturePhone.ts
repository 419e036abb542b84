import { expect, type Locator } from '@playwright/test';
import type { Phone } from '../../support/Phone';
import { checkAccessibility, saveScreenshot } from '../capture';

const PHONE_ONLY_CSS =
  '.toolbar { display: none } .phone { --phone-width: 100vw; border-radius: 0 }';

/** Stricter than a phone, which limits the growth of headers and buttons and drops decorative icons. */
const LARGE_TEXT_CSS =
  '.phone :is([dir=auto], input, textarea):not([role=tablist] *, [aria-hidden=true] *) { zoom: 2 }';

const APPEARANCES = {
  light: { colorScheme: 'light', width: 390, css: '' },
  'dark-320': { colorScheme: 'dark', width: 320, css: '' },
  'large-text': { colorScheme: 'light', width: 390, css: LARGE_TEXT_CSS },
} as const;

type Appearance = keyof typeof APPEARANCES;

async function captureAppearance({ page, screen }: Phone, name: string, appearance: Appearance) {
  const { colorScheme, width, css } = APPEARANCES[appearance];
  const path = `phone/${appearance}/${name}`;
  await page.setViewportSize({ ...page.viewportSize()!, width });
  await page.emulateMedia({ colorScheme });
  const style = await page.addStyleTag({ content: `${PHONE_ONLY_CSS} ${css}` });
  await checkAccessibility(page, path, '.phone');
  await saveScreenshot(screen, path);
  await style.evaluate(element => element.parentNode?.removeChild(element));
}

/** Waits for `marker`, a text or an element that only this state shows, and captures each appearance. */
export async function capturePhone(
  phone: Phone,
  name: string,
  marker: string | RegExp | Locator,
  appearances: Appearance[] = ['light', 'dark-320'],
) {
  const isText = typeof marker === 'string' || marker instanceof RegExp;
  await expect((isText ? phone.getText(marker) : marker).first()).toBeVisible();
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const viewportSize = phone.page.viewportSize()!;
  for (const appearance of appearances) {
    await captureAppearance(phone, name, appearance);
  }
  await phone.page.setViewportSize(viewportSize);
  await phone.page.emulateMedia({ colorScheme: 'light' });
}
