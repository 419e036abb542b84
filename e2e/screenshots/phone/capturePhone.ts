import { expect, type Locator } from '@playwright/test';
import type { Phone } from '../../support/Phone';
import { checkAccessibility, saveScreenshot } from '../capture';

const PHONE_ONLY_CSS = `
  .toolbar { position: fixed; left: 100vw }
  .phone { --phone-width: 100vw; border-radius: 0 }`;

/** axe runs once for each palette. */
const APPEARANCES = {
  light: { colorScheme: 'light', width: 390, textSize: '100%', runsAxe: true },
  'dark-320': { colorScheme: 'dark', width: 320, textSize: '100%', runsAxe: true },
  'french-320': { colorScheme: 'light', width: 320, textSize: '100%', runsAxe: false },
  'large-text': { colorScheme: 'light', width: 360, textSize: '200%', runsAxe: false },
} as const;

type Appearance = keyof typeof APPEARANCES;

/** A virtualised list measures its rows in one frame and positions them in a later one. */
async function waitForLayout({ page }: Phone) {
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 4; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function captureAppearance(phone: Phone, name: string, appearance: Appearance) {
  const { page, screen } = phone;
  const { colorScheme, width, textSize, runsAxe } = APPEARANCES[appearance];
  const path = `phone/${appearance}/${name}`;
  await page.setViewportSize({ ...page.viewportSize()!, width });
  await page.emulateMedia({ colorScheme });
  await phone.selectSetting('Text size', textSize);
  await waitForLayout(phone);
  await saveScreenshot(screen, path);
  if (runsAxe) {
    await checkAccessibility(page, path, '.phone');
  }
}

/** Captures the screen as it is in each appearance, then restores the preview's settings. */
export async function captureAppearances(phone: Phone, name: string) {
  const { page, screen, toolbar } = phone;
  const viewportSize = page.viewportSize()!;
  const language = await toolbar.getByLabel('Language').inputValue();
  const hasOverlay = (await screen.getByRole('dialog').count()) > 0;
  const style = await page.addStyleTag({ content: PHONE_ONLY_CSS });

  await captureAppearance(phone, name, 'light');
  await captureAppearance(phone, name, 'dark-320');
  // An overlay keeps the language in which it opened, so the French flow captures those.
  if (language === 'en' && !hasOverlay) {
    await phone.selectSetting('Language', 'fr');
    await captureAppearance(phone, name, 'french-320');
    await phone.selectSetting('Language', 'en');
  }
  await captureAppearance(phone, name, 'large-text');

  await phone.selectSetting('Text size', '100%');
  await style.evaluate(element => element.parentNode?.removeChild(element));
  await page.setViewportSize(viewportSize);
  await waitForLayout(phone);
}

/** Waits for `marker`, a text or an element that only this state shows, and captures each appearance. */
export async function capturePhone(phone: Phone, name: string, marker: string | RegExp | Locator) {
  const isText = typeof marker === 'string' || marker instanceof RegExp;
  await expect((isText ? phone.getText(marker) : marker).first()).toBeVisible();
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureAppearances(phone, name);
}
