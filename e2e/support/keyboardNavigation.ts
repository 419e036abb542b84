import type { Locator } from '@playwright/test';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `target` has the focus. */
export async function focusByKeyboard(target: Locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate(element => element === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`Element is not in the tab order: target=${target}`);
}

export async function activateByKeyboard(target: Locator) {
  await focusByKeyboard(target);
  await target.page().keyboard.press('Enter');
}

/** A line break in `text` presses Enter. */
export async function typeByKeyboard(target: Locator, text: string) {
  await focusByKeyboard(target);
  await target.page().keyboard.type(text);
}

export async function selectFirstMenuItem(menuButton: Locator) {
  const page = menuButton.page();
  await activateByKeyboard(menuButton);
  await page.locator('[role="menu"]:focus-within').waitFor();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
}
